# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-NUM-0101: { state: passed, fingerprint: 7f4a9529ac45, first: agreed, ids: [ 101, 102, 103 ] }
  EE-NUM-0104: { state: passed, fingerprint: 09db5a577d06, first: agreed, ids: [ 104, 105, 106 ] }
  EE-NUM-0107: { state: passed, fingerprint: cf9bc4a2cd81, first: agreed, ids: [ 107, 108, 109 ] }
  EE-NUM-0110: { state: passed, fingerprint: 3601a1cb6a65, first: agreed, ids: [ 110, 111, 112 ] }
  EE-NUM-0113: { state: passed, fingerprint: e17e5641cb4c, first: agreed, ids: [ 113, 114, 115 ] }
  EE-NUM-0116: { state: passed, fingerprint: 1939b605bdc5, first: agreed, ids: [ 116 ] }
  EE-NUM-0117: { state: passed, fingerprint: 0be62dfc2885, first: agreed, ids: [ 117 ] }
  EE-NUM-0118: { state: passed, fingerprint: bb503b300824, first: agreed, ids: [ 118 ] }
  EE-NUM-0119: { state: passed, fingerprint: d3dc558b4d7f, first: agreed, ids: [ 119 ] }
  EE-NUM-0201: { state: passed, fingerprint: f7504a95eedb, first: agreed, ids: [ 201, 202, 203 ] }
  EE-NUM-0204: { state: passed, fingerprint: f85ca670dda0, first: agreed, ids: [ 204, 205, 206 ] }
  EE-NUM-0207: { state: passed, fingerprint: a4de14993a0d, first: agreed, ids: [ 207, 208, 209 ] }
  EE-NUM-0210: { state: passed, fingerprint: 87e08a3a137f, first: agreed, ids: [ 210, 211, 212 ] }
  EE-NUM-0213: { state: passed, fingerprint: eecf499fa409, first: agreed, ids: [ 213 ] }
  EE-NUM-0214: { state: passed, fingerprint: 03dcaccce0b1, first: agreed, ids: [ 214 ] }
  EE-NUM-0215: { state: passed, fingerprint: f9017a5b07d1, first: agreed, ids: [ 215 ] }
  EE-NUM-0301: { state: passed, fingerprint: ac4cfd56cc4e, first: agreed, ids: [ 301, 302, 303, 304 ] }
  EE-NUM-0305: { state: disputed, fingerprint: 5f2d78597f80, first: agreed, ids: [], caught: "padding: the same Newton step as 301 on another function" }
  EE-NUM-0308: { state: passed, fingerprint: c2a13047230a, first: agreed, ids: [ 308, 309, 310 ] }
  EE-NUM-0311: { state: passed, fingerprint: 102fd750e06d, first: agreed, ids: [ 311, 312, 313 ] }
  EE-NUM-0314: { state: passed, fingerprint: 9b46e607a826, first: agreed, ids: [ 314, 315, 316 ] }
  EE-NUM-0317: { state: passed, fingerprint: 76530011b1f5, first: agreed, ids: [ 317, 318, 319 ] }
  EE-NUM-0320: { state: passed, fingerprint: 92269e311db3, first: agreed, ids: [ 320 ], caught: "the secant almost lies on the curve in the figure, so it can be read as a tangent" }
  EE-NUM-0321: { state: passed, fingerprint: 503f655c29eb, first: agreed, ids: [ 321 ] }
  EE-NUM-0322: { state: passed, fingerprint: a9eeab1a4780, first: agreed, ids: [ 322 ] }
  EE-NUM-0323: { state: passed, fingerprint: 897cc47ef3d0, first: agreed, ids: [ 323 ] }
  EE-NUM-0324: { state: passed, fingerprint: 754be7e8ac73, first: agreed, ids: [ 324 ] }
  EE-NUM-0325: { state: passed, fingerprint: affc29072874, first: agreed, ids: [ 325 ] }
  EE-NUM-0401: { state: passed, fingerprint: cef71220497f, first: agreed, ids: [ 401, 402, 403 ] }
  EE-NUM-0404: { state: passed, fingerprint: 511d6de77afd, first: agreed, ids: [ 404, 405, 406 ] }
  EE-NUM-0407: { state: passed, fingerprint: 9f29dc04f0c1, first: agreed, ids: [ 407, 408, 409 ] }
  EE-NUM-0410: { state: passed, fingerprint: c1f97fc4cb3d, first: agreed, ids: [ 410, 411, 412 ] }
  EE-NUM-0413: { state: passed, fingerprint: 76e1e2478e0a, first: agreed, ids: [ 413, 414, 415 ] }
  EE-NUM-0416: { state: passed, fingerprint: 986343b476fa, first: agreed, ids: [ 416 ] }
  EE-NUM-0417: { state: passed, fingerprint: 3b8d41628700, first: agreed, ids: [ 417 ] }
  EE-NUM-0418: { state: passed, fingerprint: c9e8a7087be3, first: agreed, ids: [ 418 ], caught: "two wrong choices are not solvers of linear equations at all, so the key stands out" }
  EE-NUM-0419: { state: passed, fingerprint: a847606ff242, first: agreed, ids: [ 419 ] }
  EE-NUM-0501: { state: passed, fingerprint: 322fe58ac8c4, first: agreed, ids: [ 501, 502, 503 ] }
  EE-NUM-0504: { state: passed, fingerprint: e7dd86e48c83, first: agreed, ids: [ 504, 505, 506 ] }
  EE-NUM-0507: { state: passed, fingerprint: a077c2fa6ad5, first: agreed, ids: [ 507, 508, 509 ] }
  EE-NUM-0510: { state: passed, fingerprint: fc4fbae04766, first: agreed, ids: [ 510, 511, 512 ] }
  EE-NUM-0513: { state: passed, fingerprint: b5364f0a96cb, first: agreed, ids: [ 513, 514, 515 ] }
  EE-NUM-0516: { state: passed, fingerprint: 94826e7ef8b9, first: agreed, ids: [ 516 ] }
  EE-NUM-0517: { state: passed, fingerprint: be6a366eec0e, first: agreed, ids: [ 517 ] }
  EE-NUM-0518: { state: passed, fingerprint: 5686e41f94cb, first: agreed, ids: [ 518 ], caught: a note says inverse iteration finds the smallest eigenvalue; it is the smallest in absolute value }
  EE-NUM-0601: { state: passed, fingerprint: 6f6b3e9aa405, first: agreed, ids: [ 601, 602, 603 ] }
  EE-NUM-0604: { state: passed, fingerprint: d62c611f7f9a, first: agreed, ids: [ 604, 605, 606 ], caught: "the middle weight is exactly 1 in two cases, so skipping it still gives the key" }
  EE-NUM-0607: { state: passed, fingerprint: d62a34fd3105, first: agreed, ids: [ 607, 608, 609 ] }
  EE-NUM-0610: { state: passed, fingerprint: d687c857430c, first: agreed, ids: [ 610, 611, 612 ] }
  EE-NUM-0613: { state: passed, fingerprint: 4b1eec3825cc, first: agreed, ids: [ 613, 614, 615 ] }
  EE-NUM-0616: { state: passed, fingerprint: f5e4967f1e8e, first: agreed, ids: [ 616, 617, 618 ] }
  EE-NUM-0619: { state: passed, fingerprint: 4e849090a149, first: agreed, ids: [ 619, 620, 621 ] }
  EE-NUM-0622: { state: passed, fingerprint: 662f9796bfb8, first: agreed, ids: [ 622 ] }
  EE-NUM-0623: { state: passed, fingerprint: fff6bd135ca9, first: agreed, ids: [ 623 ] }
  EE-NUM-0624: { state: passed, fingerprint: 31d5e494ea51, first: agreed, ids: [ 624 ], caught: the key is the only choice that echoes the stem's added point }
  EE-NUM-0625: { state: passed, fingerprint: cf3084e380c9, first: agreed, ids: [ 625 ] }
  EE-NUM-0701: { state: passed, fingerprint: 623b6e108f4f, first: agreed, ids: [ 701, 702, 703 ] }
  EE-NUM-0704: { state: passed, fingerprint: 2b56a4edae76, first: agreed, ids: [ 704, 705, 706 ] }
  EE-NUM-0707: { state: passed, fingerprint: f1c488f7fd38, first: agreed, ids: [ 707, 708, 709 ] }
  EE-NUM-0710: { state: passed, fingerprint: dce68dc2ca88, first: agreed, ids: [ 710, 711, 712 ], caught: error stated as exactly proportional to h; in one case the coarse estimate is off by 96% }
  EE-NUM-0713: { state: passed, fingerprint: e3fb1b368ff7, first: agreed, ids: [ 713 ] }
  EE-NUM-0714: { state: passed, fingerprint: 13372559498c, first: agreed, ids: [ 714 ] }
  EE-NUM-0801: { state: passed, fingerprint: c7040ed13b99, first: agreed, ids: [ 801, 802, 803, 804 ] }
  EE-NUM-0805: { state: passed, fingerprint: aaf0241042a0, first: agreed, ids: [ 805, 806, 807, 808 ] }
  EE-NUM-0809: { state: passed, fingerprint: 5f2d8fe9d175, first: agreed, ids: [ 809, 810, 811 ] }
  EE-NUM-0812: { state: passed, fingerprint: b2c3f5d878e0, first: agreed, ids: [ 812, 813, 814 ] }
  EE-NUM-0815: { state: passed, fingerprint: bbdc3559a79e, first: agreed, ids: [ 815, 816, 817 ] }
  EE-NUM-0818: { state: passed, fingerprint: 7aa79b066280, first: agreed, ids: [ 818, 819, 820 ] }
  EE-NUM-0821: { state: passed, fingerprint: 25f963beee0f, first: agreed, ids: [ 821 ] }
  EE-NUM-0822: { state: passed, fingerprint: 11f8d4cd63ac, first: agreed, ids: [ 822 ] }
  EE-NUM-0823: { state: passed, fingerprint: 18884572424a, first: agreed, ids: [ 823 ] }
  EE-NUM-0824: { state: passed, fingerprint: 8f06901876af, first: agreed, ids: [ 824 ] }
  EE-NUM-0901: { state: passed, fingerprint: 7cbaa9fac1f3, first: agreed, ids: [ 901, 902, 903, 904 ] }
  EE-NUM-0905: { state: passed, fingerprint: 9799a1734b8e, first: agreed, ids: [ 905, 906, 907 ] }
  EE-NUM-0908: { state: passed, fingerprint: 7dbb65a8bfec, first: agreed, ids: [ 908, 909, 910 ] }
  EE-NUM-0911: { state: passed, fingerprint: 5c7d0f42f004, first: agreed, ids: [ 911, 912, 913 ] }
  EE-NUM-0914: { state: passed, fingerprint: 4b07a26ccd89, first: agreed, ids: [ 914, 915, 916 ], caught: "a note calls the fast mode the larger root, but both roots are negative and the larger is the slow one" }
  EE-NUM-0917: { state: passed, fingerprint: 180ee4b0d6e6, first: agreed, ids: [ 917, 918, 919 ] }
  EE-NUM-0920: { state: passed, fingerprint: df7ea05d9c92, first: agreed, ids: [ 920, 921, 922 ] }
  EE-NUM-0923: { state: passed, fingerprint: e8dad20f4815, first: agreed, ids: [ 923 ] }
  EE-NUM-0924: { state: passed, fingerprint: 2a64a0319650, first: agreed, ids: [ 924 ] }
  EE-NUM-0925: { state: passed, fingerprint: 8bddade04011, first: agreed, ids: [ 925 ] }
  EE-NUM-0926: { state: passed, fingerprint: 625f728f72a6, first: agreed, ids: [ 926 ] }
  EE-NUM-1001: { state: passed, fingerprint: f08fe15145a1, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-NUM-1004: { state: passed, fingerprint: 0a6fb800fba8, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-NUM-1007: { state: passed, fingerprint: d3b811e55428, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-NUM-1010: { state: passed, fingerprint: 5f012b208c41, first: agreed, ids: [ 1010 ] }
  EE-NUM-1011: { state: passed, fingerprint: 13e4222ce4aa, first: agreed, ids: [ 1011 ] }
  EE-NUM-1012: { state: passed, fingerprint: d8c82002a068, first: agreed, ids: [ 1012 ] }
  EE-NUM-1101: { state: passed, fingerprint: 0219db60fba0, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-NUM-1104: { state: passed, fingerprint: c7f491383e09, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-NUM-1107: { state: passed, fingerprint: 351075e07ebb, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-NUM-1110: { state: passed, fingerprint: acf941b8b015, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-NUM-1113: { state: passed, fingerprint: 0d57c7880748, first: agreed, ids: [ 1113 ] }
  EE-NUM-1114: { state: passed, fingerprint: c5388971fc88, first: agreed, ids: [ 1114 ] }
  EE-NUM-1115: { state: passed, fingerprint: 90c677cdb627, first: agreed, ids: [ 1115 ] }
  EE-NUM-1116: { state: passed, fingerprint: 7175de5a30e8, first: agreed, ids: [ 1116 ] }
  EE-NUM-1201: { state: passed, fingerprint: fdd77b415fb3, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-NUM-1204: { state: passed, fingerprint: 37826a9e1b46, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-NUM-1207: { state: passed, fingerprint: 72a43538c28c, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-NUM-1210: { state: passed, fingerprint: eb756f871f02, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-NUM-1213: { state: passed, fingerprint: 90327031b264, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-NUM-1216: { state: passed, fingerprint: d77baaced8fa, first: agreed, ids: [ 1216 ] }
  EE-NUM-1217: { state: passed, fingerprint: feb5d489737d, first: agreed, ids: [ 1217 ] }
  EE-NUM-1218: { state: passed, fingerprint: ac49ebbad828, first: agreed, ids: [ 1218 ] }
  EE-NUM-1219: { state: passed, fingerprint: c2dcaa265e57, first: agreed, ids: [ 1219 ] }
  EE-NUM-1301: { state: passed, fingerprint: 15f2a22dc53d, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-NUM-1304: { state: passed, fingerprint: 40098b1b3313, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-NUM-1307: { state: passed, fingerprint: "6e6179672671", first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-NUM-1310: { state: passed, fingerprint: 2036079029ff, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-NUM-1313: { state: passed, fingerprint: 61411b6e89c7, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-NUM-1316: { state: passed, fingerprint: 556fae614d91, first: agreed, ids: [ 1316 ], caught: "the first null is put at 1/length straight after X(ω); that holds in hertz, not for ω" }
  EE-NUM-1317: { state: passed, fingerprint: 8b62d9401b0c, first: agreed, ids: [ 1317 ] }
  EE-NUM-1318: { state: passed, fingerprint: 77dd000b8b32, first: agreed, ids: [ 1318 ] }
  EE-NUM-1401: { state: passed, fingerprint: 74e33428ffd2, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-NUM-1404: { state: passed, fingerprint: ffb7ee94729f, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-NUM-1407: { state: passed, fingerprint: b7ba518728db, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-NUM-1410: { state: passed, fingerprint: 0399337ddc94, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-NUM-1413: { state: passed, fingerprint: 2dd16a775eb0, first: agreed, ids: [ 1413 ] }
  EE-NUM-1414: { state: passed, fingerprint: 57ebfda9a85f, first: agreed, ids: [ 1414 ] }
  EE-NUM-1415: { state: passed, fingerprint: ea7c7f78f1ef, first: agreed, ids: [ 1415 ] }
  EE-NUM-1416: { state: passed, fingerprint: af96ef428683, first: agreed, ids: [ 1416 ] }
  EE-NUM-1501: { state: passed, fingerprint: 824e1c14f1c0, first: agreed, ids: [ 1501, 1502, 1503 ], caught: the working substitutes into partial derivatives that it never states }
  EE-NUM-1504: { state: passed, fingerprint: 98b0cfc94687, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-NUM-1507: { state: passed, fingerprint: 4ec49d515e79, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-NUM-1510: { state: passed, fingerprint: 61ac62cad96f, first: agreed, ids: [ 1510 ] }
