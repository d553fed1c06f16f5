# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 413, 414, 415 ]
problems:
  EE-TLN-0101: { state: passed, fingerprint: 90ba7990e26d, first: agreed, ids: [ 101, 102, 103 ] }
  EE-TLN-0104: { state: passed, fingerprint: c8a6e3cecc0f, first: agreed, ids: [ 104, 105, 106 ] }
  EE-TLN-0107: { state: passed, fingerprint: d9bb0b3eec66, first: agreed, ids: [ 107, 108, 109 ] }
  EE-TLN-0110: { state: passed, fingerprint: 6567578a7322, first: agreed, ids: [ 110, 111, 112 ] }
  EE-TLN-0113: { state: passed, fingerprint: f16fc53accef, first: agreed, ids: [ 113, 114, 115 ] }
  EE-TLN-0116: { state: passed, fingerprint: b2f22dd2229d, first: agreed, ids: [ 116 ] }
  EE-TLN-0117: { state: passed, fingerprint: 8657af5667b9, first: agreed, ids: [ 117 ] }
  EE-TLN-0118: { state: passed, fingerprint: 3ccd37c6fd03, first: agreed, ids: [ 118 ] }
  EE-TLN-0119: { state: passed, fingerprint: f6579dbf84f9, first: agreed, ids: [ 119 ] }
  EE-TLN-0120: { state: passed, fingerprint: 6c013b547865, first: agreed, ids: [ 120 ] }
  EE-TLN-0201: { state: passed, fingerprint: 6943177f76b6, first: agreed, ids: [ 201, 202, 203 ] }
  EE-TLN-0204: { state: passed, fingerprint: 25fc784ad6f9, first: agreed, ids: [ 204, 205, 206 ] }
  EE-TLN-0207: { state: passed, fingerprint: 233b888789f1, first: agreed, ids: [ 207, 208, 209 ] }
  EE-TLN-0210: { state: passed, fingerprint: 24da629cb4b7, first: agreed, ids: [ 210, 211, 212 ] }
  EE-TLN-0213: { state: passed, fingerprint: 84420ad4343b, first: agreed, ids: [ 213, 214, 215 ] }
  EE-TLN-0216: { state: passed, fingerprint: 86efb065d6d7, first: agreed, ids: [ 216, 217, 218 ], caught: "the working hides the change from mH to H, so the printed line gives 1000 times its result" }
  EE-TLN-0219: { state: passed, fingerprint: 3621ab1d7b55, first: agreed, ids: [ 219 ] }
  EE-TLN-0220: { state: passed, fingerprint: 886ecca6055a, first: agreed, ids: [ 220 ] }
  EE-TLN-0221: { state: passed, fingerprint: 6296fb752906, first: agreed, ids: [ 221 ] }
  EE-TLN-0301: { state: passed, fingerprint: 11da0be072df, first: agreed, ids: [ 301, 302, 303 ] }
  EE-TLN-0304: { state: passed, fingerprint: 4b03f645ed42, first: agreed, ids: [ 304, 305, 306 ] }
  EE-TLN-0307: { state: passed, fingerprint: 48f06651a7ba, first: agreed, ids: [ 307, 308, 309 ] }
  EE-TLN-0310: { state: passed, fingerprint: 2676d15710b0, first: agreed, ids: [ 310, 311, 312 ] }
  EE-TLN-0313: { state: passed, fingerprint: 7b0cbeb9ab22, first: agreed, ids: [ 313 ] }
  EE-TLN-0314: { state: passed, fingerprint: e2713863fb7d, first: agreed, ids: [ 314 ] }
  EE-TLN-0315: { state: passed, fingerprint: 67712eb1a388, first: agreed, ids: [ 315 ] }
  EE-TLN-0401: { state: passed, fingerprint: f550f8db9b9b, first: agreed, ids: [ 401, 402, 403 ] }
  EE-TLN-0404: { state: passed, fingerprint: 2a1b1b43fc0c, first: agreed, ids: [ 404, 405, 406 ] }
  EE-TLN-0407: { state: passed, fingerprint: 5b88d1bd9ce8, first: agreed, ids: [ 407, 408, 409 ] }
  EE-TLN-0410: { state: passed, fingerprint: 4c6c0f124c4c, first: agreed, ids: [ 410, 411, 412 ] }
  EE-TLN-0413: { state: passed, fingerprint: 97c67a01696e, first: agreed, ids: [ 413, 414, 415 ] }
  EE-TLN-0416: { state: passed, fingerprint: 3856fbfbfe13, first: agreed, ids: [ 416, 417, 418 ] }
  EE-TLN-0419: { state: passed, fingerprint: 73c8cb647f0d, first: agreed, ids: [ 419, 420, 421 ] }
  EE-TLN-0501: { state: passed, fingerprint: 47d2eab2d046, first: agreed, ids: [ 501, 502, 503 ] }
  EE-TLN-0504: { state: passed, fingerprint: ecfb83e01132, first: agreed, ids: [ 504, 505, 506 ] }
  EE-TLN-0507: { state: passed, fingerprint: f397d554e0a4, first: agreed, ids: [ 507, 508, 509 ] }
  EE-TLN-0510: { state: passed, fingerprint: 0e1ab56d9e16, first: agreed, ids: [ 510, 511, 512 ] }
  EE-TLN-0513: { state: passed, fingerprint: a89cbb7e8f92, first: agreed, ids: [ 513, 514, 515 ] }
  EE-TLN-0516: { state: passed, fingerprint: 6b549478b4ed, first: agreed, ids: [ 516, 517, 518 ] }
  EE-TLN-0519: { state: passed, fingerprint: b2f48c227b50, first: agreed, ids: [ 519 ], caught: "150 km is the boundary between medium and long lines in widely used texts, so the exact model could be defended" }
  EE-TLN-0520: { state: passed, fingerprint: 091e0289e576, first: agreed, ids: [ 520 ] }
  EE-TLN-0521: { state: passed, fingerprint: 2d819c98b1ee, first: agreed, ids: [ 521 ] }
  EE-TLN-0601: { state: passed, fingerprint: adb097a578f6, first: agreed, ids: [ 601, 602, 603 ] }
  EE-TLN-0604: { state: passed, fingerprint: db901dffeb3d, first: agreed, ids: [ 604, 605, 606 ] }
  EE-TLN-0607: { state: passed, fingerprint: 2e319db0cbbb, first: agreed, ids: [ 607, 608, 609 ] }
  EE-TLN-0610: { state: passed, fingerprint: af868a2d170a, first: agreed, ids: [ 610, 611, 612 ] }
  EE-TLN-0613: { state: passed, fingerprint: 2510fe2019f9, first: agreed, ids: [ 613, 614, 615 ] }
  EE-TLN-0616: { state: passed, fingerprint: 951c6584fa29, first: agreed, ids: [ 616 ] }
  EE-TLN-0617: { state: passed, fingerprint: c20435a975d9, first: agreed, ids: [ 617 ] }
  EE-TLN-0618: { state: passed, fingerprint: c56d3088bcff, first: agreed, ids: [ 618 ] }
  EE-TLN-0701: { state: passed, fingerprint: af743781a223, first: agreed, ids: [ 701, 702, 703 ] }
  EE-TLN-0704: { state: passed, fingerprint: d01704d95937, first: agreed, ids: [ 704, 705, 706 ] }
  EE-TLN-0707: { state: passed, fingerprint: 1161cf81e4c0, first: agreed, ids: [ 707, 708, 709 ] }
  EE-TLN-0710: { state: passed, fingerprint: f06a2bf22eae, first: agreed, ids: [ 710, 711, 712 ] }
  EE-TLN-0713: { state: passed, fingerprint: 03282979f47e, first: agreed, ids: [ 713, 714, 715 ] }
  EE-TLN-0716: { state: passed, fingerprint: 9caa425fad92, first: agreed, ids: [ 716 ] }
  EE-TLN-0717: { state: passed, fingerprint: ae3a77032791, first: agreed, ids: [ 717 ] }
  EE-TLN-0718: { state: passed, fingerprint: 99352ccad180, first: agreed, ids: [ 718 ] }
  EE-TLN-0719: { state: passed, fingerprint: 45ad38e0c110, first: agreed, ids: [ 719 ] }
  EE-TLN-0801: { state: passed, fingerprint: f9b9c8387fdf, first: agreed, ids: [ 801, 802, 803 ], caught: the working hides the change from kN to N in the tension }
  EE-TLN-0804: { state: passed, fingerprint: 1d737c614ab7, first: agreed, ids: [ 804, 805, 806 ] }
  EE-TLN-0807: { state: passed, fingerprint: f5ffc6fe7ade, first: agreed, ids: [ 807, 808, 809 ] }
  EE-TLN-0810: { state: passed, fingerprint: e3490735a17f, first: agreed, ids: [ 810, 811, 812 ] }
  EE-TLN-0813: { state: passed, fingerprint: efc8778ac7fb, first: agreed, ids: [ 813, 814, 815 ] }
  EE-TLN-0816: { state: passed, fingerprint: aaa59f710214, first: agreed, ids: [ 816, 817, 818 ] }
  EE-TLN-0819: { state: passed, fingerprint: ca62e95e933e, first: agreed, ids: [ 819 ] }
  EE-TLN-0820: { state: passed, fingerprint: aac4d05fae78, first: agreed, ids: [ 820 ] }
  EE-TLN-0821: { state: passed, fingerprint: 03e9f32c5014, first: agreed, ids: [ 821 ] }
  EE-TLN-0901: { state: passed, fingerprint: a84cf20ffac5, first: agreed, ids: [ 901, 902, 903 ] }
  EE-TLN-0904: { state: passed, fingerprint: 7f095a9b209d, first: agreed, ids: [ 904, 905, 906 ] }
  EE-TLN-0907: { state: passed, fingerprint: fd1874ad01eb, first: agreed, ids: [ 907, 908, 909 ] }
  EE-TLN-0910: { state: passed, fingerprint: ffc28a2c3fbe, first: agreed, ids: [ 910, 911, 912 ], caught: 'the note "half the line voltage to neutral" reads as half the phase voltage, which does not give its number' }
  EE-TLN-0913: { state: passed, fingerprint: 21562928f9ba, first: agreed, ids: [ 913 ] }
  EE-TLN-0914: { state: passed, fingerprint: 58c7ab82c722, first: agreed, ids: [ 914 ] }
  EE-TLN-0915: { state: passed, fingerprint: f10fed44d2f5, first: agreed, ids: [ 915 ] }
  EE-TLN-1001: { state: passed, fingerprint: b9891d09e5c1, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-TLN-1004: { state: passed, fingerprint: b154988ce882, first: agreed, ids: [ 1004, 1005, 1006 ], caught: "two cases hang a 69 kV line from three discs, fewer than are used in practice" }
  EE-TLN-1007: { state: passed, fingerprint: 88b920b52cf7, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-TLN-1010: { state: passed, fingerprint: 79769b86fb01, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-TLN-1013: { state: passed, fingerprint: fc101e06bfe6, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-TLN-1016: { state: passed, fingerprint: 39ea75f7c140, first: agreed, ids: [ 1016 ] }
  EE-TLN-1017: { state: passed, fingerprint: d1af5365a519, first: agreed, ids: [ 1017 ], caught: the key is the only choice qualified by "usually" }
  EE-TLN-1018: { state: passed, fingerprint: 84a4f69abc79, first: agreed, ids: [ 1018 ] }
  EE-TLN-1019: { state: passed, fingerprint: 1348f4f35172, first: agreed, ids: [ 1019 ] }
  EE-TLN-1101: { state: passed, fingerprint: 3e73a636a67c, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-TLN-1104: { state: passed, fingerprint: 1e0e178cea28, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-TLN-1107: { state: passed, fingerprint: dbca36d33488, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-TLN-1110: { state: passed, fingerprint: a954e9c86cb3, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-TLN-1113: { state: passed, fingerprint: 79e392d23c80, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-TLN-1116: { state: passed, fingerprint: c26863560819, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-TLN-1119: { state: passed, fingerprint: 90051eeb96b0, first: agreed, ids: [ 1119 ] }
  EE-TLN-1120: { state: passed, fingerprint: 4b6dddc3f034, first: agreed, ids: [ 1120 ] }
  EE-TLN-1121: { state: passed, fingerprint: b5dd3784783d, first: agreed, ids: [ 1121 ] }
  EE-TLN-1122: { state: passed, fingerprint: c14374d79ef7, first: agreed, ids: [ 1122 ] }
  EE-TLN-1201: { state: passed, fingerprint: 6fce094636f8, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-TLN-1204: { state: passed, fingerprint: 74f6fbe081d2, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-TLN-1207: { state: passed, fingerprint: 80085e1dd1cc, first: agreed, ids: [ 1207, 1208, 1209 ], caught: the working hides the change from kA to A in the base current }
  EE-TLN-1210: { state: passed, fingerprint: e1b596025737, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-TLN-1213: { state: passed, fingerprint: c8e0d4b605e8, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-TLN-1216: { state: passed, fingerprint: 4f445c6e0c7b, first: agreed, ids: [ 1216 ] }
  EE-TLN-1217: { state: passed, fingerprint: 2a0dc5c68c5b, first: agreed, ids: [ 1217 ] }
  EE-TLN-1301: { state: passed, fingerprint: 8d0aac7dba88, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-TLN-1304: { state: passed, fingerprint: 86f2aafae337, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-TLN-1307: { state: passed, fingerprint: 57fe056e1bb0, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-TLN-1310: { state: passed, fingerprint: bb6f24143774, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-TLN-1313: { state: passed, fingerprint: 2445031b35c5, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-TLN-1316: { state: passed, fingerprint: 0b1699f65b2a, first: agreed, ids: [ 1316 ] }
  EE-TLN-1317: { state: passed, fingerprint: e27442fbc66b, first: agreed, ids: [ 1317 ] }
  EE-TLN-1318: { state: passed, fingerprint: 7fdb7b48b0e5, first: agreed, ids: [ 1318 ] }
  EE-TLN-1401: { state: passed, fingerprint: b8d0d2ae066c, first: agreed, ids: [ 1401, 1402, 1403 ], caught: "the key is the only choice below 1 pu, and the only one lower than and lagging the slack bus, in every case" }
  EE-TLN-1404: { state: passed, fingerprint: 59465f8a5d48, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-TLN-1407: { state: passed, fingerprint: 2e826f203061, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-TLN-1410: { state: passed, fingerprint: ae0a94b58366, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-TLN-1413: { state: passed, fingerprint: 295a7ed7935b, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-TLN-1416: { state: passed, fingerprint: d4078ee554d2, first: agreed, ids: [ 1416 ] }
  EE-TLN-1417: { state: passed, fingerprint: 4e65a5d4d66a, first: agreed, ids: [ 1417 ] }
  EE-TLN-1418: { state: passed, fingerprint: 315c4245efd7, first: agreed, ids: [ 1418 ] }
  EE-TLN-1419: { state: passed, fingerprint: 84f276cd493a, first: agreed, ids: [ 1419 ] }
  EE-TLN-1420: { state: passed, fingerprint: 57d9f3c16cac, first: agreed, ids: [ 1420 ] }
  EE-TLN-1501: { state: passed, fingerprint: b37810f5527a, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-TLN-1504: { state: passed, fingerprint: 94b60a92d03e, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-TLN-1507: { state: passed, fingerprint: 3be552df5f07, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-TLN-1510: { state: passed, fingerprint: 2ffe94dbefa7, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-TLN-1513: { state: passed, fingerprint: 09cfece86b9e, first: agreed, ids: [ 1513, 1514, 1515 ] }
  EE-TLN-1516: { state: passed, fingerprint: 626adafe75bc, first: agreed, ids: [ 1516 ] }
  EE-TLN-1517: { state: passed, fingerprint: b1d3e76b51a9, first: agreed, ids: [ 1517 ] }
  EE-TLN-1518: { state: passed, fingerprint: 68755e96dc76, first: agreed, ids: [ 1518 ] }
