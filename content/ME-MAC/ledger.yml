# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 415, 904, 905, 906, 1001, 1002, 1003 ]
problems:
  ME-MAC-0101: { state: passed, fingerprint: ae1c26166a22, first: agreed, ids: [ 101, 102, 103 ] }
  ME-MAC-0104: { state: passed, fingerprint: 6c947634d2aa, first: agreed, ids: [ 104 ] }
  ME-MAC-0105: { state: passed, fingerprint: 0bbbef4e8b97, first: agreed, ids: [ 105 ] }
  ME-MAC-0106: { state: passed, fingerprint: dbda6fb59f8d, first: agreed, ids: [ 106 ] }
  ME-MAC-0107: { state: passed, fingerprint: 1524048e4ecf, first: agreed, ids: [ 107 ] }
  ME-MAC-0108: { state: passed, fingerprint: 4db604d13ee1, first: agreed, ids: [ 108 ], caught: "Unsafe: the key wipes the commutator of a motor that the stem leaves running, with no isolation" }
  ME-MAC-0109: { state: passed, fingerprint: bd9c6f8b8699, first: agreed, ids: [ 109 ] }
  ME-MAC-0110: { state: passed, fingerprint: 1563418f5b90, first: agreed, ids: [ 110 ] }
  ME-MAC-0111: { state: passed, fingerprint: 47b0fb17e6f0, first: agreed, ids: [ 111 ] }
  ME-MAC-0201: { state: passed, fingerprint: aa701fc50093, first: agreed, ids: [ 201, 202, 203 ] }
  ME-MAC-0204: { state: passed, fingerprint: 54206ff2fe0a, first: agreed, ids: [ 204, 205, 206 ] }
  ME-MAC-0207: { state: passed, fingerprint: dbbf14dad72b, first: agreed, ids: [ 207, 208, 209 ] }
  ME-MAC-0210: { state: passed, fingerprint: cc2ebc9a0bcb, first: agreed, ids: [ 210 ] }
  ME-MAC-0211: { state: passed, fingerprint: 4c6a79bd306a, first: agreed, ids: [ 211 ] }
  ME-MAC-0212: { state: passed, fingerprint: 0b7243b34bf4, first: agreed, ids: [ 212 ] }
  ME-MAC-0213: { state: passed, fingerprint: 2db50d6b974a, first: agreed, ids: [ 213 ] }
  ME-MAC-0214: { state: passed, fingerprint: b4e6265d37c9, first: agreed, ids: [ 214 ] }
  ME-MAC-0215: { state: passed, fingerprint: e2810f121d80, first: agreed, ids: [ 215 ] }
  ME-MAC-0301: { state: passed, fingerprint: a1cbcdeb2f25, first: agreed, ids: [ 301, 302, 303 ] }
  ME-MAC-0304: { state: passed, fingerprint: 9535298a58ea, first: agreed, ids: [ 304, 305, 306 ], caught: "The parallel starter is an invented mistake, and skipping the field current still lands nearest the key" }
  ME-MAC-0307: { state: passed, fingerprint: bb4ad9460b24, first: agreed, ids: [ 307 ] }
  ME-MAC-0308: { state: passed, fingerprint: d703bce10fcb, first: agreed, ids: [ 308 ] }
  ME-MAC-0309: { state: passed, fingerprint: 315b80ccb5b3, first: agreed, ids: [ 309 ] }
  ME-MAC-0310: { state: passed, fingerprint: 8bb15e3cc3df, first: agreed, ids: [ 310 ] }
  ME-MAC-0311: { state: passed, fingerprint: 17efa82a5fc2, first: agreed, ids: [ 311 ] }
  ME-MAC-0312: { state: passed, fingerprint: b831f792f510, first: agreed, ids: [ 312 ] }
  ME-MAC-0313: { state: passed, fingerprint: 4f77a6c2dfab, first: agreed, ids: [ 313 ] }
  ME-MAC-0314: { state: passed, fingerprint: 6c3e9f1e9195, first: agreed, ids: [ 314 ] }
  ME-MAC-0401: { state: passed, fingerprint: 2f02677b998f, first: agreed, ids: [ 401, 402, 403 ] }
  ME-MAC-0404: { state: passed, fingerprint: 6f908b3ae062, first: agreed, ids: [ 404, 405, 406 ] }
  ME-MAC-0407: { state: passed, fingerprint: 9124bbb8159d, first: agreed, ids: [ 407, 408, 409 ] }
  ME-MAC-0410: { state: passed, fingerprint: 4b0711342b94, first: agreed, ids: [ 410, 411, 412 ] }
  ME-MAC-0413: { state: passed, fingerprint: 78da267adf78, first: agreed, ids: [ 413 ] }
  ME-MAC-0414: { state: passed, fingerprint: fc377b081a13, first: agreed, ids: [ 414 ] }
  ME-MAC-0415: { state: passed, fingerprint: 98fb3c6ec60c, first: agreed, ids: [ 415 ] }
  ME-MAC-0416: { state: passed, fingerprint: bb19502a37ab, first: agreed, ids: [ 416 ] }
  ME-MAC-0417: { state: passed, fingerprint: 3aca0e6e19f1, first: agreed, ids: [ 417 ] }
  ME-MAC-0501: { state: passed, fingerprint: 35a331859d6e, first: agreed, ids: [ 501, 502, 503 ] }
  ME-MAC-0504: { state: passed, fingerprint: b134981526ed, first: agreed, ids: [ 504, 505, 506 ], caught: "Working from rated current at 400 V, as the stem invites, gives 5.74 kVA where the key is 5.80 kVA" }
  ME-MAC-0507: { state: passed, fingerprint: 9d2163a9ba0a, first: agreed, ids: [ 507 ] }
  ME-MAC-0508: { state: passed, fingerprint: ad9ecab74417, first: agreed, ids: [ 508 ] }
  ME-MAC-0509: { state: passed, fingerprint: 6cece9e77483, first: agreed, ids: [ 509 ] }
  ME-MAC-0510: { state: passed, fingerprint: 1be45ea3bb7b, first: agreed, ids: [ 510 ] }
  ME-MAC-0511: { state: passed, fingerprint: 8ec0ce8da1c9, first: agreed, ids: [ 511 ] }
  ME-MAC-0512: { state: passed, fingerprint: 5b6b5cf6a7b3, first: agreed, ids: [ 512 ] }
  ME-MAC-0513: { state: passed, fingerprint: 6600c2c9dd62, first: agreed, ids: [ 513 ] }
  ME-MAC-0514: { state: passed, fingerprint: f52f47846466, first: agreed, ids: [ 514 ] }
  ME-MAC-0515: { state: passed, fingerprint: 784593d622a5, first: agreed, ids: [ 515 ] }
  ME-MAC-0601: { state: passed, fingerprint: 2c2b2a1a7dfa, first: agreed, ids: [ 601 ] }
  ME-MAC-0602: { state: passed, fingerprint: 48920a4a6519, first: agreed, ids: [ 602 ] }
  ME-MAC-0603: { state: passed, fingerprint: 4ec8defd00be, first: agreed, ids: [ 603 ] }
  ME-MAC-0604: { state: passed, fingerprint: d7cb1c7b8722, first: agreed, ids: [ 604 ] }
  ME-MAC-0605: { state: passed, fingerprint: 280cb4963bf6, first: agreed, ids: [ 605 ] }
  ME-MAC-0606: { state: passed, fingerprint: c0267fc00042, first: agreed, ids: [ 606 ] }
  ME-MAC-0607: { state: passed, fingerprint: 11cef9f33e41, first: agreed, ids: [ 607 ] }
  ME-MAC-0608: { state: passed, fingerprint: 081e9e1af120, first: agreed, ids: [ 608 ] }
  ME-MAC-0701: { state: passed, fingerprint: 93fece571014, first: agreed, ids: [ 701, 702, 703 ] }
  ME-MAC-0704: { state: passed, fingerprint: 11cb8921d9cc, first: agreed, ids: [ 704, 705, 706 ] }
  ME-MAC-0707: { state: passed, fingerprint: 697b20d3d863, first: agreed, ids: [ 707, 708, 709 ] }
  ME-MAC-0710: { state: passed, fingerprint: 35a7439be97c, first: agreed, ids: [ 710, 711, 712 ] }
  ME-MAC-0713: { state: passed, fingerprint: 8170350d4515, first: agreed, ids: [ 713, 714, 715 ] }
  ME-MAC-0716: { state: passed, fingerprint: d70d169a4b52, first: agreed, ids: [ 716 ] }
  ME-MAC-0717: { state: passed, fingerprint: e36ff5e3d8d7, first: agreed, ids: [ 717 ] }
  ME-MAC-0801: { state: passed, fingerprint: facfb4a0833a, first: agreed, ids: [ 801, 802, 803 ] }
  ME-MAC-0804: { state: passed, fingerprint: 0ce06af6517c, first: agreed, ids: [ 804, 805, 806 ] }
  ME-MAC-0807: { state: passed, fingerprint: e5631d4b3642, first: agreed, ids: [ 807, 808, 809 ] }
  ME-MAC-0810: { state: passed, fingerprint: 7ad4f74a3b3f, first: agreed, ids: [ 810, 811, 812 ], caught: "Two wrong choices tell invented stories: pulley areas and percent drop in speed" }
  ME-MAC-0813: { state: passed, fingerprint: 169b90501587, first: agreed, ids: [ 813, 814, 815 ] }
  ME-MAC-0816: { state: passed, fingerprint: 5d1f3e862ad5, first: agreed, ids: [ 816, 817, 818 ] }
  ME-MAC-0819: { state: passed, fingerprint: 1b77dd303a88, first: agreed, ids: [ 819, 820, 821 ], caught: "The first case works out to 53,026 pesos, but rounded steps make the key 53,025" }
  ME-MAC-0822: { state: passed, fingerprint: 9231e5d7caf4, first: agreed, ids: [ 822, 823, 824 ] }
  ME-MAC-0825: { state: passed, fingerprint: e7ff2f8b6514, first: agreed, ids: [ 825 ] }
  ME-MAC-0901: { state: passed, fingerprint: b8bf5718c4d6, first: agreed, ids: [ 901, 902, 903 ] }
  ME-MAC-0904: { state: passed, fingerprint: 330b2b421b9c, first: agreed, ids: [ 904, 905, 906 ] }
  ME-MAC-0907: { state: passed, fingerprint: 4fa29ae401fa, first: agreed, ids: [ 907, 908, 909 ] }
  ME-MAC-0910: { state: passed, fingerprint: 4ad43ca3b1de, first: agreed, ids: [ 910 ] }
  ME-MAC-0911: { state: passed, fingerprint: 9fb83598ff68, first: agreed, ids: [ 911 ] }
  ME-MAC-0912: { state: passed, fingerprint: 4db876ae3321, first: agreed, ids: [ 912 ] }
  ME-MAC-0913: { state: passed, fingerprint: 9f82d01af200, first: agreed, ids: [ 913 ] }
  ME-MAC-0914: { state: passed, fingerprint: 59db1b85c996, first: agreed, ids: [ 914 ] }
  ME-MAC-0915: { state: passed, fingerprint: 0a360082e569, first: agreed, ids: [ 915 ] }
  ME-MAC-0916: { state: passed, fingerprint: 8e82268d3c6d, first: agreed, ids: [ 916 ] }
  ME-MAC-1001: { state: passed, fingerprint: 38b11a92c3f4, first: agreed, ids: [ 1001, 1002, 1003 ] }
  ME-MAC-1004: { state: passed, fingerprint: 34abaa1afcd6, first: agreed, ids: [ 1004, 1005, 1006 ] }
  ME-MAC-1007: { state: passed, fingerprint: 6ecf075aacca, first: agreed, ids: [ 1007 ] }
  ME-MAC-1008: { state: passed, fingerprint: 791a20859b37, first: agreed, ids: [ 1008 ] }
  ME-MAC-1009: { state: passed, fingerprint: 72a006376ed1, first: agreed, ids: [ 1009 ] }
  ME-MAC-1010: { state: passed, fingerprint: 6df6809a0c79, first: agreed, ids: [ 1010 ] }
  ME-MAC-1011: { state: passed, fingerprint: 6d27be5aff1b, first: agreed, ids: [ 1011 ] }
  ME-MAC-1012: { state: passed, fingerprint: 7d4f6991f2cf, first: agreed, ids: [ 1012 ] }
  ME-MAC-1013: { state: passed, fingerprint: a2a799d9a4a7, first: agreed, ids: [ 1013 ], caught: The key is the only choice in which the motor does not run well }
  ME-MAC-1014: { state: passed, fingerprint: aaa6b895f3ed, first: agreed, ids: [ 1014 ] }
  ME-MAC-1015: { state: passed, fingerprint: 38ac9707465c, first: agreed, ids: [ 1015 ] }
  ME-MAC-1101: { state: passed, fingerprint: 658ace021165, first: agreed, ids: [ 1101, 1102, 1103 ] }
  ME-MAC-1104: { state: passed, fingerprint: 011ffb79f4bd, first: agreed, ids: [ 1104 ] }
  ME-MAC-1105: { state: passed, fingerprint: d366e82e12d0, first: agreed, ids: [ 1105 ] }
  ME-MAC-1106: { state: passed, fingerprint: 045f8ff16d97, first: agreed, ids: [ 1106 ] }
  ME-MAC-1107: { state: passed, fingerprint: 992b360fd6a7, first: agreed, ids: [ 1107 ] }
  ME-MAC-1108: { state: passed, fingerprint: e9c6242635b0, first: agreed, ids: [ 1108 ], caught: "Strawmen: a spare coil, and a choice that contradicts the stem" }
  ME-MAC-1109: { state: passed, fingerprint: bbac44474164, first: agreed, ids: [ 1109 ] }
  ME-MAC-1110: { state: passed, fingerprint: 296c47d5fce1, first: agreed, ids: [ 1110 ] }
  ME-MAC-1111: { state: passed, fingerprint: 96fadbce50df, first: agreed, ids: [ 1111 ] }
  ME-MAC-1112: { state: passed, fingerprint: 4c860e638437, first: agreed, ids: [ 1112 ] }
  ME-MAC-1201: { state: passed, fingerprint: da21187629e9, first: agreed, ids: [ 1201 ] }
  ME-MAC-1202: { state: passed, fingerprint: 8865cf97231c, first: agreed, ids: [ 1202 ] }
  ME-MAC-1203: { state: passed, fingerprint: d3dfa92105d8, first: agreed, ids: [ 1203 ] }
  ME-MAC-1204: { state: passed, fingerprint: e452e3a10886, first: agreed, ids: [ 1204 ] }
  ME-MAC-1205: { state: passed, fingerprint: 2a80a0f1c951, first: agreed, ids: [ 1205 ] }
  ME-MAC-1206: { state: passed, fingerprint: 52d26cac9267, first: agreed, ids: [ 1206 ] }
  ME-MAC-1207: { state: passed, fingerprint: dd74a0f760c7, first: agreed, ids: [ 1207 ] }
  ME-MAC-1301: { state: passed, fingerprint: a59b9e5306f0, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-MAC-1304: { state: passed, fingerprint: d66f240810b4, first: agreed, ids: [ 1304, 1305, 1306 ] }
  ME-MAC-1307: { state: passed, fingerprint: 53c287ebc4f0, first: agreed, ids: [ 1307 ] }
  ME-MAC-1308: { state: passed, fingerprint: 06288e8168d1, first: agreed, ids: [ 1308 ] }
  ME-MAC-1309: { state: passed, fingerprint: 06d54ea5ed91, first: agreed, ids: [ 1309 ] }
  ME-MAC-1310: { state: passed, fingerprint: 901b18bd5d40, first: agreed, ids: [ 1310 ] }
  ME-MAC-1311: { state: passed, fingerprint: 8d1bcc09ec29, first: agreed, ids: [ 1311 ] }
  ME-MAC-1312: { state: passed, fingerprint: "991350754846", first: agreed, ids: [ 1312 ], caught: "The key is the only choice that is not a fault, and the stem says the motor runs quietly" }
  ME-MAC-1313: { state: passed, fingerprint: 25ef64d340b7, first: agreed, ids: [ 1313 ] }
  ME-MAC-1314: { state: passed, fingerprint: 5d1ccc640858, first: agreed, ids: [ 1314 ] }
  ME-MAC-1315: { state: passed, fingerprint: 5a657df3d2f9, first: agreed, ids: [ 1315 ] }
  ME-MAC-1401: { state: passed, fingerprint: 13210ad2229b, first: agreed, ids: [ 1401 ], caught: The key is the only harmful result among three benefits }
  ME-MAC-1402: { state: passed, fingerprint: defc5edb98ed, first: agreed, ids: [ 1402 ] }
  ME-MAC-1403: { state: passed, fingerprint: c61193167a05, first: agreed, ids: [ 1403 ] }
  ME-MAC-1404: { state: passed, fingerprint: e7ccc1e51d00, first: agreed, ids: [ 1404 ] }
  ME-MAC-1405: { state: passed, fingerprint: 6619d31daaa5, first: agreed, ids: [ 1405 ] }
  ME-MAC-1406: { state: passed, fingerprint: 80c02ac2a3f3, first: agreed, ids: [ 1406 ] }
  ME-MAC-1407: { state: passed, fingerprint: a3eb3461bf78, first: agreed, ids: [ 1407 ] }
