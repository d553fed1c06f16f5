# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-WIR-0101: { state: passed, fingerprint: ec6ca10cbb3c, first: agreed, ids: [ 101 ] }
  ME-WIR-0102: { state: passed, fingerprint: 11d690b3ba05, first: agreed, ids: [ 102 ] }
  ME-WIR-0103: { state: passed, fingerprint: 046c795e9140, first: agreed, ids: [ 103 ] }
  ME-WIR-0104: { state: passed, fingerprint: d76371b0b54c, first: agreed, ids: [ 104 ] }
  ME-WIR-0105: { state: passed, fingerprint: ff543595c107, first: agreed, ids: [ 105 ] }
  ME-WIR-0106: { state: passed, fingerprint: ecd998fa72d6, first: agreed, ids: [ 106 ] }
  ME-WIR-0107: { state: passed, fingerprint: 09cefaa1fbf4, first: agreed, ids: [ 107 ] }
  ME-WIR-0108: { state: passed, fingerprint: ac0a02021e5f, first: agreed, ids: [ 108 ] }
  ME-WIR-0109: { state: passed, fingerprint: e64e02f9fd37, first: agreed, ids: [ 109 ] }
  ME-WIR-0110: { state: passed, fingerprint: be62c5f8b34c, first: agreed, ids: [ 110 ] }
  ME-WIR-0111: { state: passed, fingerprint: 2f34aa40cbd6, first: agreed, ids: [ 111 ] }
  ME-WIR-0201: { state: passed, fingerprint: 519ad3d0fa14, first: agreed, ids: [ 201 ] }
  ME-WIR-0202: { state: disputed, fingerprint: 7d4d1e2f8cae, first: agreed, ids: [], caught: "Padding: the same 75 °C look-up and AWG trap as 201, with another size" }
  ME-WIR-0203: { state: passed, fingerprint: 149f55705017, first: agreed, ids: [ 203 ] }
  ME-WIR-0204: { state: passed, fingerprint: 72061c9c7ac4, first: agreed, ids: [ 204 ] }
  ME-WIR-0205: { state: passed, fingerprint: 9ca5fe222b3e, first: agreed, ids: [ 205 ] }
  ME-WIR-0206: { state: passed, fingerprint: 8d7d35892a03, first: agreed, ids: [ 206 ] }
  ME-WIR-0207: { state: passed, fingerprint: 583b6ff2b608, first: agreed, ids: [ 207 ] }
  ME-WIR-0210: { state: passed, fingerprint: 38beac2f2614, first: agreed, ids: [ 210, 211, 212 ] }
  ME-WIR-0213: { state: passed, fingerprint: 995071d2c239, first: agreed, ids: [ 213, 214, 215 ] }
  ME-WIR-0301: { state: passed, fingerprint: 4ab649678da1, first: agreed, ids: [ 301, 302, 303 ] }
  ME-WIR-0304: { state: passed, fingerprint: 1707c208ab10, first: agreed, ids: [ 304, 305, 306 ] }
  ME-WIR-0307: { state: passed, fingerprint: 6fb866b9c3d4, first: agreed, ids: [ 307, 308, 309 ] }
  ME-WIR-0310: { state: passed, fingerprint: 05dfcdf08ad4, first: agreed, ids: [ 310, 311, 312 ] }
  ME-WIR-0313: { state: passed, fingerprint: 73619527f50c, first: agreed, ids: [ 313, 314, 315 ] }
  ME-WIR-0316: { state: passed, fingerprint: 5ae7b497e50a, first: agreed, ids: [ 316 ], caught: "The source cites the Code, but the key is physics that the Code does not state" }
  ME-WIR-0317: { state: passed, fingerprint: c7c147e53c13, first: agreed, ids: [ 317 ] }
  ME-WIR-0401: { state: passed, fingerprint: 9baa007d6d8c, first: agreed, ids: [ 401 ] }
  ME-WIR-0402: { state: passed, fingerprint: 7e6b5cb4a2a1, first: agreed, ids: [ 402, 403, 404 ] }
  ME-WIR-0405: { state: passed, fingerprint: e919ff6eb547, first: agreed, ids: [ 405, 406, 407 ] }
  ME-WIR-0408: { state: passed, fingerprint: fc657bebb111, first: agreed, ids: [ 408, 409, 410 ] }
  ME-WIR-0411: { state: passed, fingerprint: 4dc43da36f27, first: agreed, ids: [ 411, 412, 413 ] }
  ME-WIR-0414: { state: passed, fingerprint: b2a6ed60180a, first: agreed, ids: [ 414 ] }
  ME-WIR-0415: { state: passed, fingerprint: 88a67f952abc, first: agreed, ids: [ 415 ] }
  ME-WIR-0416: { state: passed, fingerprint: 5ddf847300e9, first: agreed, ids: [ 416 ] }
  ME-WIR-0417: { state: passed, fingerprint: e332c6351367, first: agreed, ids: [ 417 ] }
  ME-WIR-0501: { state: passed, fingerprint: 0421952c694c, first: agreed, ids: [ 501 ] }
  ME-WIR-0502: { state: passed, fingerprint: c0c32b304e49, first: agreed, ids: [ 502 ], caught: The key is the only choice that starts with "Both"; "any mismatch overloads" is too broad }
  ME-WIR-0503: { state: passed, fingerprint: dd52d988c63f, first: agreed, ids: [ 503 ] }
  ME-WIR-0504: { state: passed, fingerprint: 1046154bef6f, first: agreed, ids: [ 504 ] }
  ME-WIR-0505: { state: passed, fingerprint: 60c5304e56a2, first: agreed, ids: [ 505 ], caught: "The source cites the Code, but the key is physics that the Code does not state" }
  ME-WIR-0506: { state: passed, fingerprint: ce1820e0f481, first: agreed, ids: [ 506, 507, 508 ] }
  ME-WIR-0509: { state: passed, fingerprint: edc6e12ae861, first: agreed, ids: [ 509, 510, 511 ] }
  ME-WIR-0601: { state: passed, fingerprint: 32fb98b4d3da, first: agreed, ids: [ 601 ], caught: "The stem does not ask for the most, so 25% can be defended, and its note calls it allowed" }
  ME-WIR-0602: { state: passed, fingerprint: 1f853308b79c, first: agreed, ids: [ 602 ], caught: "The key gives insulation to all four wires, but one is bare" }
  ME-WIR-0603: { state: passed, fingerprint: a1ce682e5178, first: agreed, ids: [ 603 ], caught: The key is the only plastic raceway and the only choice that echoes the stem }
  ME-WIR-0604: { state: passed, fingerprint: c97e41269d7c, first: agreed, ids: [ 604 ] }
  ME-WIR-0610: { state: passed, fingerprint: 5d320d9ad5b4, first: agreed, ids: [ 610, 611, 612 ] }
  ME-WIR-0613: { state: passed, fingerprint: e102431fdf0d, first: agreed, ids: [ 613, 614, 615 ] }
  ME-WIR-0616: { state: passed, fingerprint: 0569e35be553, first: agreed, ids: [ 616, 617, 618 ] }
  ME-WIR-0619: { state: passed, fingerprint: a9744ee3dbc8, first: agreed, ids: [ 619, 620, 621 ] }
  ME-WIR-0622: { state: passed, fingerprint: a3f8063cb928, first: agreed, ids: [ 622, 623, 624 ] }
  ME-WIR-0625: { state: passed, fingerprint: 74e9929cc21b, first: agreed, ids: [ 625, 626, 627 ] }
  ME-WIR-0701: { state: passed, fingerprint: e6bb730191c4, first: agreed, ids: [ 701 ] }
  ME-WIR-0702: { state: passed, fingerprint: 09f45e756efd, first: agreed, ids: [ 702 ] }
  ME-WIR-0703: { state: passed, fingerprint: 9df2fe47f1aa, first: agreed, ids: [ 703 ] }
  ME-WIR-0710: { state: passed, fingerprint: 4784704bc7b8, first: agreed, ids: [ 710, 711, 712 ] }
  ME-WIR-0713: { state: passed, fingerprint: c4fedfda5180, first: agreed, ids: [ 713, 714, 715 ] }
  ME-WIR-0716: { state: passed, fingerprint: c8e8dba665b2, first: agreed, ids: [ 716, 717, 718 ] }
  ME-WIR-0719: { state: passed, fingerprint: f2e3a64fde68, first: agreed, ids: [ 719, 720, 721 ] }
  ME-WIR-0801: { state: passed, fingerprint: 1def7b07ff9d, first: agreed, ids: [ 801 ] }
  ME-WIR-0802: { state: passed, fingerprint: 3f913291010c, first: agreed, ids: [ 802 ] }
  ME-WIR-0803: { state: passed, fingerprint: 803b9bf307f4, first: agreed, ids: [ 803 ] }
  ME-WIR-0804: { state: passed, fingerprint: 85aaaaaebdf0, first: agreed, ids: [ 804 ] }
  ME-WIR-0805: { state: passed, fingerprint: 38c3a88c1119, first: agreed, ids: [ 805 ] }
  ME-WIR-0806: { state: passed, fingerprint: 1e70e21ca24f, first: agreed, ids: [ 806 ] }
  ME-WIR-0807: { state: passed, fingerprint: d89754d29be5, first: agreed, ids: [ 807 ] }
  ME-WIR-0810: { state: passed, fingerprint: 3afcdb07d621, first: agreed, ids: [ 810, 811, 812 ] }
  ME-WIR-0813: { state: passed, fingerprint: 541a059ef0a4, first: agreed, ids: [ 813, 814, 815 ] }
  ME-WIR-0901: { state: passed, fingerprint: 929bf38f696b, first: agreed, ids: [ 901 ] }
  ME-WIR-0902: { state: passed, fingerprint: 1536d0f30cdd, first: agreed, ids: [ 902 ] }
  ME-WIR-0903: { state: passed, fingerprint: ead3ad291500, first: agreed, ids: [ 903 ] }
  ME-WIR-0904: { state: passed, fingerprint: 6b655b6401a6, first: agreed, ids: [ 904 ] }
  ME-WIR-0905: { state: passed, fingerprint: e09ea882a916, first: agreed, ids: [ 905 ] }
  ME-WIR-0906: { state: passed, fingerprint: 2d10866e8d2a, first: agreed, ids: [ 906 ] }
  ME-WIR-0907: { state: passed, fingerprint: 1af2d96117f7, first: agreed, ids: [ 907 ] }
  ME-WIR-0908: { state: disputed, fingerprint: 5ddaf9dd8338, first: agreed, ids: [], caught: 'Trivial: the stem gives away "concrete-tight" among three strawmen' }
  ME-WIR-0909: { state: passed, fingerprint: 4d0280485b44, first: agreed, ids: [ 909 ] }
  ME-WIR-0910: { state: passed, fingerprint: 16ec0dfca82d, first: agreed, ids: [ 910 ] }
  ME-WIR-0920: { state: passed, fingerprint: 3db5a32f0a06, first: agreed, ids: [ 920, 921, 922 ] }
  ME-WIR-0923: { state: passed, fingerprint: 6647945780d1, first: agreed, ids: [ 923, 924, 925 ] }
  ME-WIR-1001: { state: passed, fingerprint: 8f18d9f557bf, first: agreed, ids: [ 1001 ] }
  ME-WIR-1002: { state: passed, fingerprint: a514b764e345, first: agreed, ids: [ 1002 ] }
  ME-WIR-1003: { state: passed, fingerprint: d5cae5096da5, first: agreed, ids: [ 1003 ], caught: The key is the only choice that is not "a run" }
  ME-WIR-1004: { state: passed, fingerprint: e2c45dbd6573, first: agreed, ids: [ 1004 ] }
  ME-WIR-1005: { state: passed, fingerprint: 03a04038bfeb, first: agreed, ids: [ 1005 ] }
  ME-WIR-1006: { state: passed, fingerprint: 6e5ceb9b5d9e, first: agreed, ids: [ 1006 ] }
  ME-WIR-1007: { state: passed, fingerprint: 1dc8773ee142, first: agreed, ids: [ 1007 ], caught: The key is the only place called dry }
  ME-WIR-1008: { state: passed, fingerprint: d8aab6dd9db2, first: agreed, ids: [ 1008 ] }
  ME-WIR-1009: { state: passed, fingerprint: 0df62f560c4a, first: agreed, ids: [ 1009 ] }
  ME-WIR-1010: { state: passed, fingerprint: d63b8a872e9c, first: agreed, ids: [ 1010, 1011, 1012 ] }
  ME-WIR-1101: { state: passed, fingerprint: 315a51fcdc18, first: agreed, ids: [ 1101 ], caught: The key is the only place called dry }
  ME-WIR-1102: { state: passed, fingerprint: 3a3d11bc32d7, first: agreed, ids: [ 1102 ] }
  ME-WIR-1103: { state: passed, fingerprint: 04809fbcbf25, first: agreed, ids: [ 1103 ] }
  ME-WIR-1104: { state: passed, fingerprint: 608d5b4a67bc, first: agreed, ids: [ 1104 ] }
  ME-WIR-1105: { state: passed, fingerprint: 9f0f0f92899e, first: agreed, ids: [ 1105 ] }
  ME-WIR-1106: { state: passed, fingerprint: c4441fb05c00, first: agreed, ids: [ 1106 ] }
  ME-WIR-1107: { state: passed, fingerprint: 6e349611f5ba, first: agreed, ids: [ 1107 ] }
  ME-WIR-1108: { state: passed, fingerprint: c575c78d21a6, first: agreed, ids: [ 1108 ] }
  ME-WIR-1109: { state: passed, fingerprint: e6bc59ab6d35, first: agreed, ids: [ 1109 ] }
  ME-WIR-1110: { state: passed, fingerprint: 0c9e9e1fd635, first: agreed, ids: [ 1110 ] }
  ME-WIR-1111: { state: passed, fingerprint: b8e99b921508, first: agreed, ids: [ 1111 ] }
  ME-WIR-1112: { state: passed, fingerprint: b6d1e5dd9ccc, first: agreed, ids: [ 1112 ] }
  ME-WIR-1113: { state: passed, fingerprint: 7d820ee6eca0, first: agreed, ids: [ 1113 ] }
  ME-WIR-1120: { state: passed, fingerprint: cc3a6cd1846b, first: agreed, ids: [ 1120, 1121, 1122 ] }
  ME-WIR-1123: { state: passed, fingerprint: 9a107471e09c, first: agreed, ids: [ 1123, 1124, 1125 ] }
  ME-WIR-1201: { state: passed, fingerprint: 671ccff02484, first: agreed, ids: [ 1201 ] }
  ME-WIR-1202: { state: passed, fingerprint: bea567da8bfe, first: agreed, ids: [ 1202 ] }
  ME-WIR-1203: { state: passed, fingerprint: f0983f863cb3, first: agreed, ids: [ 1203 ] }
  ME-WIR-1204: { state: disputed, fingerprint: a7081fca8ad0, first: agreed, ids: [], caught: 'Trivial: "clean, fine sand" among three strawmen' }
  ME-WIR-1205: { state: passed, fingerprint: f6e603ea0a1d, first: agreed, ids: [ 1205 ] }
  ME-WIR-1206: { state: passed, fingerprint: 4da62fba9626, first: agreed, ids: [ 1206 ] }
  ME-WIR-1207: { state: passed, fingerprint: 57ca2496a748, first: agreed, ids: [ 1207 ] }
  ME-WIR-1208: { state: passed, fingerprint: 0fe3504fdcee, first: agreed, ids: [ 1208 ] }
  ME-WIR-1209: { state: passed, fingerprint: 6ae16d78865d, first: agreed, ids: [ 1209 ], caught: The key says it is listed for the very use that the stem asks about }
  ME-WIR-1210: { state: passed, fingerprint: 6dc80696f56b, first: agreed, ids: [ 1210, 1211, 1212 ] }
  ME-WIR-1301: { state: passed, fingerprint: 27e0ca0a588e, first: agreed, ids: [ 1301 ] }
  ME-WIR-1302: { state: passed, fingerprint: afe9dc1cbf85, first: agreed, ids: [ 1302 ] }
  ME-WIR-1303: { state: passed, fingerprint: d9aa94a445fc, first: agreed, ids: [ 1303 ] }
  ME-WIR-1304: { state: passed, fingerprint: a3f71cdff6ad, first: agreed, ids: [ 1304 ] }
  ME-WIR-1305: { state: passed, fingerprint: 64aa6925ca7d, first: agreed, ids: [ 1305 ] }
  ME-WIR-1306: { state: passed, fingerprint: 6099872b3d60, first: agreed, ids: [ 1306 ] }
  ME-WIR-1307: { state: passed, fingerprint: 833366d92363, first: agreed, ids: [ 1307 ] }
  ME-WIR-1308: { state: disputed, fingerprint: 7a2a74bea0c9, first: agreed, ids: [], caught: "Padding: the same unbroken-length rule as 1304, and the key is the only careful choice" }
  ME-WIR-1310: { state: passed, fingerprint: 7a9e01a2e208, first: agreed, ids: [ 1310, 1311, 1312 ] }
  ME-WIR-1313: { state: passed, fingerprint: 59b19bcf8f15, first: agreed, ids: [ 1313, 1314, 1315 ] }
  ME-WIR-1401: { state: passed, fingerprint: 5bb936f1a001, first: agreed, ids: [ 1401 ] }
  ME-WIR-1402: { state: passed, fingerprint: f5647e409a4e, first: agreed, ids: [ 1402 ] }
  ME-WIR-1403: { state: passed, fingerprint: fb7d10efac9e, first: agreed, ids: [ 1403 ] }
  ME-WIR-1404: { state: passed, fingerprint: 6b5ee518cb27, first: agreed, ids: [ 1404 ] }
  ME-WIR-1405: { state: disputed, fingerprint: 0c27af1d9023, first: agreed, ids: [], caught: The key is the only tested product and the only choice that echoes the stem }
  ME-WIR-1406: { state: passed, fingerprint: 12522af3d7a0, first: agreed, ids: [ 1406 ], caught: "The stem asks for a wiring method, and the key is the only choice that is not one" }
  ME-WIR-1407: { state: passed, fingerprint: c053de1fdf03, first: agreed, ids: [ 1407 ] }
  ME-WIR-1408: { state: passed, fingerprint: d498682de353, first: agreed, ids: [ 1408 ] }
  ME-WIR-1409: { state: passed, fingerprint: 5402db48b93d, first: agreed, ids: [ 1409 ] }
  ME-WIR-1410: { state: passed, fingerprint: aaa91c14c5a9, first: agreed, ids: [ 1410 ] }
