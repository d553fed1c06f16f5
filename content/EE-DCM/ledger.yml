# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 913, 914, 915, 1207, 1208, 1209 ]
problems:
  EE-DCM-0101: { state: passed, fingerprint: 750c6db37c47, first: agreed, ids: [ 101, 102, 103 ] }
  EE-DCM-0104: { state: passed, fingerprint: 69d3337f7d4d, first: agreed, ids: [ 104, 105, 106 ] }
  EE-DCM-0107: { state: passed, fingerprint: 5efa1e8210d6, first: agreed, ids: [ 107, 108, 109 ] }
  EE-DCM-0110: { state: passed, fingerprint: 06b5ac5b56d3, first: agreed, ids: [ 110, 111, 112 ] }
  EE-DCM-0113: { state: passed, fingerprint: ee9b738b9e98, first: agreed, ids: [ 113, 114, 115 ] }
  EE-DCM-0116: { state: passed, fingerprint: 191e8017f3b8, first: agreed, ids: [ 116 ] }
  EE-DCM-0117: { state: passed, fingerprint: 0fc7f699020c, first: agreed, ids: [ 117 ] }
  EE-DCM-0118: { state: passed, fingerprint: 19978c46f306, first: agreed, ids: [ 118 ] }
  EE-DCM-0119: { state: passed, fingerprint: 3484d739425f, first: agreed, ids: [ 119 ] }
  EE-DCM-0120: { state: passed, fingerprint: ef1297476778, first: agreed, ids: [ 120 ] }
  EE-DCM-0201: { state: passed, fingerprint: bce3ed3c78c9, first: agreed, ids: [ 201, 202, 203, 204 ] }
  EE-DCM-0205: { state: passed, fingerprint: 0be7b18a5d88, first: agreed, ids: [ 205, 206, 207 ] }
  EE-DCM-0208: { state: passed, fingerprint: 27c32516fabb, first: agreed, ids: [ 208, 209, 210 ] }
  EE-DCM-0211: { state: passed, fingerprint: 7968a3967745, first: agreed, ids: [ 211, 212, 213 ] }
  EE-DCM-0214: { state: passed, fingerprint: 86cb266cdecc, first: agreed, ids: [ 214, 215, 216 ] }
  EE-DCM-0218: { state: passed, fingerprint: 5cb80ad8f318, first: agreed, ids: [ 218 ] }
  EE-DCM-0301: { state: passed, fingerprint: 87ffa13a2d50, first: agreed, ids: [ 301, 302, 303 ] }
  EE-DCM-0304: { state: passed, fingerprint: f6c27e038531, first: agreed, ids: [ 304, 305, 306 ] }
  EE-DCM-0307: { state: passed, fingerprint: da28ce0245cf, first: agreed, ids: [ 307, 308, 309 ] }
  EE-DCM-0310: { state: passed, fingerprint: 52873019f915, first: agreed, ids: [ 310, 311, 312 ] }
  EE-DCM-0313: { state: passed, fingerprint: 5773b961da2c, first: agreed, ids: [ 313, 314, 315 ] }
  EE-DCM-0316: { state: passed, fingerprint: d84232e330e2, first: agreed, ids: [ 316, 317, 318 ] }
  EE-DCM-0319: { state: passed, fingerprint: 19a29a015621, first: agreed, ids: [ 319 ] }
  EE-DCM-0320: { state: passed, fingerprint: 865a65d200b9, first: agreed, ids: [ 320 ] }
  EE-DCM-0401: { state: passed, fingerprint: afffe28ef752, first: agreed, ids: [ 401, 402, 403 ] }
  EE-DCM-0404: { state: passed, fingerprint: 7d64087bc503, first: agreed, ids: [ 404, 405, 406 ] }
  EE-DCM-0407: { state: passed, fingerprint: cc87f794bd26, first: agreed, ids: [ 407, 408, 409 ] }
  EE-DCM-0410: { state: passed, fingerprint: ac1bc4b0b226, first: agreed, ids: [ 410, 411, 412 ] }
  EE-DCM-0413: { state: passed, fingerprint: 3a65c0361e00, first: agreed, ids: [ 413, 414, 415 ] }
  EE-DCM-0416: { state: passed, fingerprint: ae0db5322fa0, first: agreed, ids: [ 416 ], caught: "Wrong rotation gives the same symptom, so the field leads need not be at fault; the stem did not rule it out" }
  EE-DCM-0417: { state: passed, fingerprint: 365fdd1418fa, first: agreed, ids: [ 417 ] }
  EE-DCM-0418: { state: passed, fingerprint: 1c2682ce9cdf, first: agreed, ids: [ 418 ] }
  EE-DCM-0419: { state: passed, fingerprint: a98be77d4813, first: agreed, ids: [ 419 ] }
  EE-DCM-0420: { state: passed, fingerprint: e1da7d570706, first: agreed, ids: [ 420 ] }
  EE-DCM-0501: { state: passed, fingerprint: 6f3425f62990, first: agreed, ids: [ 501, 502, 503 ] }
  EE-DCM-0504: { state: passed, fingerprint: "64649e755197", first: agreed, ids: [ 504, 505, 506 ] }
  EE-DCM-0507: { state: passed, fingerprint: e78834eeecb9, first: agreed, ids: [ 507, 508, 509 ] }
  EE-DCM-0510: { state: passed, fingerprint: a5e8e60da64a, first: agreed, ids: [ 510, 511, 512 ] }
  EE-DCM-0513: { state: passed, fingerprint: a20e467d3eb1, first: agreed, ids: [ 513, 514, 515 ] }
  EE-DCM-0516: { state: passed, fingerprint: b8b33ae96ee7, first: agreed, ids: [ 516 ] }
  EE-DCM-0517: { state: passed, fingerprint: d9fdde9a0253, first: agreed, ids: [ 517 ] }
  EE-DCM-0518: { state: passed, fingerprint: 2c10970691ac, first: agreed, ids: [ 518 ] }
  EE-DCM-0519: { state: passed, fingerprint: 3e79b9cc64c5, first: agreed, ids: [ 519 ] }
  EE-DCM-0520: { state: passed, fingerprint: c7b0a13e2461, first: agreed, ids: [ 520 ] }
  EE-DCM-0601: { state: passed, fingerprint: 04c455247349, first: agreed, ids: [ 601, 602, 603 ] }
  EE-DCM-0604: { state: passed, fingerprint: 1154fb45777f, first: agreed, ids: [ 604, 605, 606 ] }
  EE-DCM-0607: { state: disputed, fingerprint: 3375b4f6e16d, first: agreed, ids: [], caught: "Same method as 1107 with other nouns, and the speed scaled with current is a mistake nobody makes" }
  EE-DCM-0613: { state: passed, fingerprint: 0caf24fa3b76, first: agreed, ids: [ 613, 614, 615 ] }
  EE-DCM-0616: { state: passed, fingerprint: 7d80cc69ffad, first: agreed, ids: [ 616 ] }
  EE-DCM-0617: { state: passed, fingerprint: e2c442ac8ad6, first: agreed, ids: [ 617 ] }
  EE-DCM-0701: { state: passed, fingerprint: a12f403e5237, first: agreed, ids: [ 701, 702, 703, 704 ] }
  EE-DCM-0705: { state: passed, fingerprint: 80de43ddf8aa, first: agreed, ids: [ 705, 706, 707 ] }
  EE-DCM-0708: { state: passed, fingerprint: ae244fd6ee78, first: agreed, ids: [ 708, 709, 710 ] }
  EE-DCM-0711: { state: passed, fingerprint: c15a172740ad, first: agreed, ids: [ 711, 712, 713 ] }
  EE-DCM-0714: { state: passed, fingerprint: 035a2275d4eb, first: agreed, ids: [ 714, 715, 716 ] }
  EE-DCM-0717: { state: passed, fingerprint: 20d928819293, first: agreed, ids: [ 717, 718, 719 ] }
  EE-DCM-0720: { state: passed, fingerprint: 9182a5f7c38b, first: agreed, ids: [ 720 ] }
  EE-DCM-0721: { state: passed, fingerprint: 29178bb05262, first: agreed, ids: [ 721 ] }
  EE-DCM-0722: { state: passed, fingerprint: c2aa72f5165c, first: agreed, ids: [ 722 ], caught: "Half the emf means half the no-load speed only at constant flux, but the stem covered any DC motor" }
  EE-DCM-0801: { state: passed, fingerprint: fd09d59a4c00, first: agreed, ids: [ 801, 802, 803, 804 ] }
  EE-DCM-0805: { state: passed, fingerprint: e3d4dc98dc40, first: agreed, ids: [ 805, 806, 807 ] }
  EE-DCM-0808: { state: passed, fingerprint: f31198ecbf60, first: agreed, ids: [ 808, 809, 810 ] }
  EE-DCM-0811: { state: passed, fingerprint: a22cd53e27d7, first: agreed, ids: [ 811, 812, 813 ] }
  EE-DCM-0814: { state: passed, fingerprint: 68a797649820, first: agreed, ids: [ 814, 815, 816 ] }
  EE-DCM-0817: { state: passed, fingerprint: ddfbe62a9546, first: agreed, ids: [ 817 ] }
  EE-DCM-0818: { state: passed, fingerprint: caa1d811923e, first: agreed, ids: [ 818 ] }
  EE-DCM-0819: { state: passed, fingerprint: bda809f7356a, first: agreed, ids: [ 819 ] }
  EE-DCM-0820: { state: passed, fingerprint: 24eabe313d30, first: agreed, ids: [ 820 ] }
  EE-DCM-0821: { state: passed, fingerprint: 62e9069ed019, first: agreed, ids: [ 821 ] }
  EE-DCM-0901: { state: passed, fingerprint: fc31465f4ec4, first: agreed, ids: [ 901, 902, 903 ] }
  EE-DCM-0904: { state: passed, fingerprint: 9986b4cf88d6, first: agreed, ids: [ 904, 905, 906 ] }
  EE-DCM-0907: { state: passed, fingerprint: a2db4ff7cb59, first: agreed, ids: [ 907, 908, 909 ] }
  EE-DCM-0910: { state: passed, fingerprint: 18f7fa06d590, first: agreed, ids: [ 910, 911, 912 ] }
  EE-DCM-0913: { state: passed, fingerprint: df54c404b2d6, first: agreed, ids: [ 913, 914, 915 ] }
  EE-DCM-0916: { state: passed, fingerprint: 58511c3b021d, first: agreed, ids: [ 916 ] }
  EE-DCM-0917: { state: passed, fingerprint: 28e3a51ce5c0, first: agreed, ids: [ 917 ] }
  EE-DCM-0918: { state: passed, fingerprint: 4a18b507e471, first: agreed, ids: [ 918 ] }
  EE-DCM-0919: { state: passed, fingerprint: c5fe5c4431cf, first: agreed, ids: [ 919 ] }
  EE-DCM-1001: { state: passed, fingerprint: 5605d896678c, first: agreed, ids: [ 1001, 1002, 1003, 1004 ] }
  EE-DCM-1005: { state: passed, fingerprint: 348ccd78ac9a, first: agreed, ids: [ 1005, 1006, 1007 ] }
  EE-DCM-1008: { state: passed, fingerprint: d47b5260ee80, first: agreed, ids: [ 1008, 1009, 1010 ] }
  EE-DCM-1011: { state: passed, fingerprint: 17d4e793542a, first: agreed, ids: [ 1011, 1012, 1013 ] }
  EE-DCM-1014: { state: passed, fingerprint: 3e8fc830e34a, first: agreed, ids: [ 1014, 1015, 1016 ] }
  EE-DCM-1017: { state: passed, fingerprint: a3f0143c2dc0, first: agreed, ids: [ 1017, 1018, 1019 ] }
  EE-DCM-1020: { state: passed, fingerprint: 49e5cece17f8, first: agreed, ids: [ 1020, 1021, 1022 ] }
  EE-DCM-1023: { state: passed, fingerprint: 7ea0172837c6, first: agreed, ids: [ 1023 ] }
  EE-DCM-1024: { state: passed, fingerprint: 69c2a64f2bdb, first: agreed, ids: [ 1024 ] }
  EE-DCM-1025: { state: passed, fingerprint: 8245895e2b73, first: agreed, ids: [ 1025 ] }
  EE-DCM-1101: { state: passed, fingerprint: e6ba41ee10a6, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-DCM-1104: { state: passed, fingerprint: 47e9d6611549, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-DCM-1107: { state: passed, fingerprint: c72764c49586, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-DCM-1113: { state: passed, fingerprint: 11980a6a2b89, first: agreed, ids: [ 1113 ] }
  EE-DCM-1114: { state: passed, fingerprint: 70a5928ee4eb, first: agreed, ids: [ 1114 ] }
  EE-DCM-1115: { state: passed, fingerprint: 906d092bf7f9, first: agreed, ids: [ 1115 ] }
  EE-DCM-1116: { state: passed, fingerprint: 029999eb8fe7, first: agreed, ids: [ 1116 ] }
  EE-DCM-1201: { state: passed, fingerprint: c6c542c5f36a, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-DCM-1204: { state: passed, fingerprint: c31feb85a1d5, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-DCM-1207: { state: passed, fingerprint: f289ae621970, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-DCM-1210: { state: passed, fingerprint: a27515edacc8, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-DCM-1213: { state: passed, fingerprint: 262deda4e1a8, first: agreed, ids: [ 1213 ] }
  EE-DCM-1301: { state: passed, fingerprint: 4503e059cb56, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-DCM-1304: { state: passed, fingerprint: 7e71e79c0fa9, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-DCM-1307: { state: passed, fingerprint: 5d9566788ca2, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-DCM-1310: { state: passed, fingerprint: 52a8078e01b0, first: agreed, ids: [ 1310, 1311, 1312 ], caught: "The note says the ratio of the times is inverted, which gives another number than the choice" }
  EE-DCM-1313: { state: passed, fingerprint: 6351f04feb5e, first: agreed, ids: [ 1313 ] }
  EE-DCM-1314: { state: passed, fingerprint: dbc57fe004b8, first: agreed, ids: [ 1314 ] }
  EE-DCM-1315: { state: passed, fingerprint: ae14a61979ad, first: agreed, ids: [ 1315 ], caught: The note confuses a reversed coil with crossed leads; a reversed coil reads normally in a DC drop test }
  EE-DCM-1316: { state: passed, fingerprint: 401e200a1dc4, first: agreed, ids: [ 1316 ], caught: "Hands-on work at the brush rigging with the armature merely disconnected, without lockout or a test for voltage" }
