# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 313, 314, 315 ]
problems:
  EE-PHY-0101: { state: passed, fingerprint: 9480dbf52560, first: agreed, ids: [ 101, 102, 103 ] }
  EE-PHY-0104: { state: passed, fingerprint: 04a953aed7cb, first: agreed, ids: [ 104, 105, 106 ] }
  EE-PHY-0107: { state: passed, fingerprint: a5d84e47f34d, first: agreed, ids: [ 107, 108, 109 ] }
  EE-PHY-0110: { state: passed, fingerprint: 80d591a37eea, first: agreed, ids: [ 110, 111, 112 ] }
  EE-PHY-0113: { state: passed, fingerprint: 6f2bceb3d8b5, first: agreed, ids: [ 113 ] }
  EE-PHY-0114: { state: passed, fingerprint: 6aa69b15dae7, first: agreed, ids: [ 114 ] }
  EE-PHY-0115: { state: passed, fingerprint: 03bd439703a4, first: agreed, ids: [ 115 ] }
  EE-PHY-0116: { state: passed, fingerprint: 360b35d9576a, first: agreed, ids: [ 116 ] }
  EE-PHY-0201: { state: passed, fingerprint: cd06e2b5fa16, first: agreed, ids: [ 201, 202, 203 ], caught: In two cases sin(α + β) is so near 1 that skipping the division still leads to the key }
  EE-PHY-0204: { state: passed, fingerprint: 8fb6aae4fff3, first: agreed, ids: [ 204, 205, 206 ] }
  EE-PHY-0207: { state: passed, fingerprint: 0922650e7ae3, first: agreed, ids: [ 207, 208, 209 ] }
  EE-PHY-0210: { state: passed, fingerprint: d2d33f5b946c, first: agreed, ids: [ 210, 211, 212 ] }
  EE-PHY-0213: { state: passed, fingerprint: 1afda0c7e0fa, first: agreed, ids: [ 213, 214, 215 ], caught: One case reads "a 11 kN load" }
  EE-PHY-0216: { state: passed, fingerprint: 751ed43587ac, first: agreed, ids: [ 216, 217, 218 ] }
  EE-PHY-0219: { state: passed, fingerprint: e0d439e9b51c, first: agreed, ids: [ 219 ] }
  EE-PHY-0220: { state: passed, fingerprint: d8a0dcbfb30e, first: agreed, ids: [ 220 ] }
  EE-PHY-0221: { state: passed, fingerprint: d07ed7f30630, first: agreed, ids: [ 221 ] }
  EE-PHY-0301: { state: passed, fingerprint: 7fbbb7ad2b4c, first: agreed, ids: [ 301, 302, 303 ] }
  EE-PHY-0304: { state: passed, fingerprint: 9ad482f24ef0, first: agreed, ids: [ 304, 305, 306 ] }
  EE-PHY-0307: { state: passed, fingerprint: f9531f2fa4ae, first: agreed, ids: [ 307, 308, 309 ] }
  EE-PHY-0310: { state: passed, fingerprint: 80b9dd317ee9, first: agreed, ids: [ 310, 311, 312 ] }
  EE-PHY-0313: { state: passed, fingerprint: 3367610e06a8, first: agreed, ids: [ 313, 314, 315 ] }
  EE-PHY-0316: { state: passed, fingerprint: 6d9c15e4f27f, first: agreed, ids: [ 316 ] }
  EE-PHY-0317: { state: passed, fingerprint: b4caf0fa12ca, first: agreed, ids: [ 317 ] }
  EE-PHY-0318: { state: passed, fingerprint: 5eb09405f7c4, first: agreed, ids: [ 318 ] }
  EE-PHY-0319: { state: passed, fingerprint: d4819c54d80d, first: agreed, ids: [ 319 ] }
  EE-PHY-0401: { state: passed, fingerprint: 467f346730b0, first: agreed, ids: [ 401, 402, 403 ] }
  EE-PHY-0404: { state: passed, fingerprint: c2ebd1ec3ca9, first: agreed, ids: [ 404, 405, 406 ] }
  EE-PHY-0407: { state: passed, fingerprint: c4cc559acb5a, first: agreed, ids: [ 407, 408, 409 ] }
  EE-PHY-0410: { state: passed, fingerprint: 0edaca9b3cc8, first: agreed, ids: [ 410, 411, 412 ] }
  EE-PHY-0413: { state: passed, fingerprint: 22815672cf19, first: agreed, ids: [ 413, 414, 415 ] }
  EE-PHY-0416: { state: passed, fingerprint: 5350507d0038, first: agreed, ids: [ 416, 417, 418 ] }
  EE-PHY-0419: { state: passed, fingerprint: 46b300f3906a, first: agreed, ids: [ 419 ], caught: The key is the only choice that repeats a number from the stem }
  EE-PHY-0420: { state: passed, fingerprint: 16d7ada702e0, first: agreed, ids: [ 420 ], caught: The key is the only choice that repeats a number from the stem }
  EE-PHY-0421: { state: passed, fingerprint: 7be4d65e3a3d, first: agreed, ids: [ 421 ] }
  EE-PHY-0501: { state: passed, fingerprint: 06d891cd2391, first: agreed, ids: [ 501, 502, 503 ] }
  EE-PHY-0504: { state: passed, fingerprint: dd3fa6ad85b3, first: agreed, ids: [ 504, 505, 506 ] }
  EE-PHY-0507: { state: passed, fingerprint: 83e2ddbf84a9, first: agreed, ids: [ 507, 508, 509 ] }
  EE-PHY-0510: { state: passed, fingerprint: b0573fe45689, first: agreed, ids: [ 510, 511, 512 ] }
  EE-PHY-0513: { state: passed, fingerprint: fffcf55a04ad, first: agreed, ids: [ 513, 514, 515 ] }
  EE-PHY-0516: { state: passed, fingerprint: a08800e1c8e6, first: agreed, ids: [ 516 ] }
  EE-PHY-0517: { state: passed, fingerprint: 7aeb70178f0b, first: agreed, ids: [ 517 ] }
  EE-PHY-0518: { state: passed, fingerprint: fdcdcb9da5a8, first: agreed, ids: [ 518 ] }
  EE-PHY-0601: { state: passed, fingerprint: 1afb9c89d97f, first: agreed, ids: [ 601, 602, 603 ] }
  EE-PHY-0604: { state: passed, fingerprint: cda5efde6ef7, first: agreed, ids: [ 604, 605, 606 ] }
  EE-PHY-0607: { state: passed, fingerprint: 7e4447be7492, first: agreed, ids: [ 607, 608, 609 ] }
  EE-PHY-0610: { state: passed, fingerprint: b649c97b1da0, first: agreed, ids: [ 610, 611, 612 ] }
  EE-PHY-0613: { state: passed, fingerprint: c9e4cf4421a2, first: agreed, ids: [ 613 ] }
  EE-PHY-0614: { state: passed, fingerprint: b6cb6d623fd3, first: agreed, ids: [ 614 ], caught: "The launch height is not stated, and from above the ground the steeper shot has less range" }
  EE-PHY-0615: { state: passed, fingerprint: 466e921d61c0, first: agreed, ids: [ 615 ] }
  EE-PHY-0701: { state: passed, fingerprint: 97ceb698571a, first: agreed, ids: [ 701, 702, 703 ] }
  EE-PHY-0704: { state: passed, fingerprint: c3a30f31ba33, first: agreed, ids: [ 704, 705, 706 ] }
  EE-PHY-0707: { state: passed, fingerprint: 89a6c2de9469, first: agreed, ids: [ 707, 708, 709 ] }
  EE-PHY-0710: { state: passed, fingerprint: 5d60345b0635, first: agreed, ids: [ 710, 711, 712 ] }
  EE-PHY-0713: { state: passed, fingerprint: 99a1975b1488, first: agreed, ids: [ 713, 714, 715 ] }
  EE-PHY-0716: { state: passed, fingerprint: edb4a28c3457, first: agreed, ids: [ 716 ], caught: "The key is the only pull and the only choice that names the Earth, both echoing the stem" }
  EE-PHY-0717: { state: passed, fingerprint: c287e5a04cf1, first: agreed, ids: [ 717 ] }
  EE-PHY-0718: { state: passed, fingerprint: 82d1e8dad45c, first: agreed, ids: [ 718 ] }
  EE-PHY-0719: { state: passed, fingerprint: 19c68ea439ec, first: agreed, ids: [ 719 ] }
  EE-PHY-0801: { state: passed, fingerprint: 1e77983cccac, first: agreed, ids: [ 801, 802, 803 ] }
  EE-PHY-0804: { state: passed, fingerprint: 41b5997b1221, first: agreed, ids: [ 804, 805, 806 ] }
  EE-PHY-0807: { state: passed, fingerprint: 90754b0d162d, first: agreed, ids: [ 807, 808, 809 ] }
  EE-PHY-0810: { state: passed, fingerprint: a9ba23e82b7e, first: agreed, ids: [ 810, 811, 812 ] }
  EE-PHY-0813: { state: passed, fingerprint: 37c3a113ebc0, first: agreed, ids: [ 813, 814, 815 ] }
  EE-PHY-0816: { state: passed, fingerprint: ed91e60b5d73, first: agreed, ids: [ 816 ] }
  EE-PHY-0817: { state: passed, fingerprint: 0535df793920, first: agreed, ids: [ 817 ], caught: "At the instant of release, along the curve of the rim is the same direction as the tangent" }
  EE-PHY-0818: { state: passed, fingerprint: 59e66df0960a, first: agreed, ids: [ 818 ] }
  EE-PHY-0819: { state: passed, fingerprint: e7e773f6c069, first: agreed, ids: [ 819 ] }
  EE-PHY-0901: { state: passed, fingerprint: b5a7ed8ee502, first: agreed, ids: [ 901, 902, 903 ] }
  EE-PHY-0904: { state: passed, fingerprint: 89b1a7251b3c, first: agreed, ids: [ 904, 905, 906 ] }
  EE-PHY-0907: { state: passed, fingerprint: 6a8bef0afaf9, first: agreed, ids: [ 907, 908, 909 ] }
  EE-PHY-0910: { state: passed, fingerprint: 42d7302d8749, first: agreed, ids: [ 910, 911, 912 ] }
  EE-PHY-0913: { state: passed, fingerprint: 2006ed16db09, first: agreed, ids: [ 913, 914, 915 ] }
  EE-PHY-0916: { state: passed, fingerprint: 866b04ab01c7, first: agreed, ids: [ 916, 917, 918 ] }
  EE-PHY-0919: { state: passed, fingerprint: fe4ed7cbabce, first: agreed, ids: [ 919 ] }
  EE-PHY-0920: { state: passed, fingerprint: 6590f2a2f06b, first: agreed, ids: [ 920 ], caught: The key is the only choice of its form and the only one that echoes "same speed" }
  EE-PHY-0921: { state: passed, fingerprint: 46f623911ce4, first: agreed, ids: [ 921 ] }
  EE-PHY-0922: { state: passed, fingerprint: 515f1cfdf069, first: agreed, ids: [ 922 ] }
  EE-PHY-1001: { state: passed, fingerprint: 7b87c80d9ef1, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-PHY-1004: { state: passed, fingerprint: 66e4571cd7b5, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-PHY-1007: { state: passed, fingerprint: 9bf35013e08a, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-PHY-1010: { state: passed, fingerprint: 36fcb6c2d351, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-PHY-1013: { state: passed, fingerprint: a7436dcec1cb, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-PHY-1016: { state: passed, fingerprint: 63b0e373a857, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-PHY-1019: { state: passed, fingerprint: b2a3732c19e4, first: agreed, ids: [ 1019 ] }
  EE-PHY-1020: { state: passed, fingerprint: 909ff7b1599e, first: agreed, ids: [ 1020 ] }
  EE-PHY-1021: { state: passed, fingerprint: 2ec5fa5b1b01, first: agreed, ids: [ 1021 ] }
  EE-PHY-1022: { state: passed, fingerprint: dad47c71152f, first: agreed, ids: [ 1022 ] }
  EE-PHY-1101: { state: passed, fingerprint: ea929e9159d6, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-PHY-1104: { state: passed, fingerprint: 15a794b98abe, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-PHY-1107: { state: passed, fingerprint: 422f1077c082, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-PHY-1110: { state: passed, fingerprint: 7b99b196c3dd, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-PHY-1113: { state: passed, fingerprint: cd7d017c57bc, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-PHY-1116: { state: passed, fingerprint: 834b3e8b6cca, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-PHY-1119: { state: passed, fingerprint: 2d3d364822d3, first: agreed, ids: [ 1119 ] }
  EE-PHY-1120: { state: passed, fingerprint: 5140c4168e6a, first: agreed, ids: [ 1120 ] }
  EE-PHY-1121: { state: passed, fingerprint: 79edff13213c, first: agreed, ids: [ 1121 ] }
  EE-PHY-1122: { state: passed, fingerprint: be001c8f9ed5, first: agreed, ids: [ 1122 ] }
  EE-PHY-1201: { state: passed, fingerprint: 5c38b728ecc3, first: agreed, ids: [ 1201, 1202, 1203 ], caught: '"Its natural frequency" reads as that of one spring' }
  EE-PHY-1204: { state: passed, fingerprint: 61edc7c26e93, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-PHY-1207: { state: passed, fingerprint: 3ec28d1fb8dd, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-PHY-1210: { state: passed, fingerprint: 1b7c27447f63, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-PHY-1213: { state: passed, fingerprint: 2a2a53ecaaa5, first: agreed, ids: [ 1213 ] }
  EE-PHY-1214: { state: passed, fingerprint: fad9d72e40f1, first: agreed, ids: [ 1214 ] }
  EE-PHY-1215: { state: passed, fingerprint: a4d029d32cb4, first: agreed, ids: [ 1215 ], caught: The key is the only choice of its form and the only one that names the fan }
  EE-PHY-1301: { state: passed, fingerprint: b1cd51ebf6d2, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-PHY-1304: { state: passed, fingerprint: 297ee32310c8, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-PHY-1307: { state: passed, fingerprint: e4cede55b9a0, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-PHY-1310: { state: passed, fingerprint: 604afe9b9622, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-PHY-1313: { state: passed, fingerprint: 77cef8e1f24a, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-PHY-1316: { state: passed, fingerprint: 5a80a9ef43ae, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-PHY-1319: { state: passed, fingerprint: 3f2062de36d5, first: agreed, ids: [ 1319 ] }
  EE-PHY-1320: { state: passed, fingerprint: 7ca5a548a0d2, first: agreed, ids: [ 1320 ] }
  EE-PHY-1321: { state: passed, fingerprint: 76a88bdda6ab, first: agreed, ids: [ 1321 ] }
  EE-PHY-1322: { state: passed, fingerprint: 74e8247e459a, first: agreed, ids: [ 1322 ] }
  EE-PHY-1323: { state: passed, fingerprint: 1b5ac3206e98, first: agreed, ids: [ 1323 ] }
  EE-PHY-1401: { state: passed, fingerprint: 8d5efa334f9b, first: agreed, ids: [ 1401, 1402, 1403 ], caught: The note about two tubes invents a mistake; the number comes from using the area coefficient }
  EE-PHY-1404: { state: passed, fingerprint: 7803efad6b6a, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-PHY-1407: { state: passed, fingerprint: 630a4ff31e7c, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-PHY-1410: { state: passed, fingerprint: fbf36eb3cb8d, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-PHY-1413: { state: passed, fingerprint: 3a8c5895620f, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-PHY-1416: { state: passed, fingerprint: f341e0a639ca, first: agreed, ids: [ 1416, 1417, 1418 ] }
  EE-PHY-1419: { state: passed, fingerprint: acf06c5ddfd1, first: agreed, ids: [ 1419 ] }
  EE-PHY-1420: { state: passed, fingerprint: 1b10e46cdc88, first: agreed, ids: [ 1420 ] }
  EE-PHY-1421: { state: passed, fingerprint: 50af85198a8d, first: agreed, ids: [ 1421 ] }
  EE-PHY-1422: { state: passed, fingerprint: 74009a325473, first: agreed, ids: [ 1422 ] }
  EE-PHY-1501: { state: passed, fingerprint: 6195c3e9b2f3, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-PHY-1504: { state: passed, fingerprint: b06c826dcc7e, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-PHY-1507: { state: passed, fingerprint: 62397e89f24c, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-PHY-1510: { state: passed, fingerprint: 99dd98936e4f, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-PHY-1513: { state: passed, fingerprint: 30b73dfe5701, first: agreed, ids: [ 1513, 1514, 1515 ] }
  EE-PHY-1516: { state: passed, fingerprint: aa14a8056707, first: agreed, ids: [ 1516, 1517, 1518 ] }
  EE-PHY-1519: { state: passed, fingerprint: b77090b57b6f, first: agreed, ids: [ 1519 ] }
  EE-PHY-1520: { state: passed, fingerprint: c059cc703521, first: agreed, ids: [ 1520 ] }
  EE-PHY-1521: { state: passed, fingerprint: cbf47b24bfcd, first: agreed, ids: [ 1521 ] }
  EE-PHY-1522: { state: passed, fingerprint: 77c7a4aed685, first: agreed, ids: [ 1522 ] }
  EE-PHY-1523: { state: passed, fingerprint: bdee7c5b2dc0, first: agreed, ids: [ 1523 ] }
  EE-PHY-1524: { state: passed, fingerprint: 21e10fbef6ed, first: agreed, ids: [ 1524 ] }
