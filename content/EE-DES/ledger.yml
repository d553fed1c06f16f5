# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 110, 111, 112, 510, 511, 512, 819 ]
problems:
  EE-DES-0101: { state: passed, fingerprint: 5bc5966852b7, first: agreed, ids: [ 101, 102, 103 ] }
  EE-DES-0104: { state: passed, fingerprint: 6b0323454f9b, first: agreed, ids: [ 104, 105, 106 ] }
  EE-DES-0107: { state: passed, fingerprint: c436dd07e2f3, first: agreed, ids: [ 107, 108, 109 ] }
  EE-DES-0110: { state: passed, fingerprint: ee6293f775a3, first: agreed, ids: [ 110, 111, 112 ], caught: in one case the key is the only whole number }
  EE-DES-0113: { state: passed, fingerprint: 6e4961b4c28f, first: agreed, ids: [ 113 ] }
  EE-DES-0114: { state: passed, fingerprint: 0a59af7e045f, first: agreed, ids: [ 114 ] }
  EE-DES-0115: { state: passed, fingerprint: 35021ed840c0, first: agreed, ids: [ 115 ] }
  EE-DES-0116: { state: passed, fingerprint: 94e42b8d350d, first: agreed, ids: [ 116 ] }
  EE-DES-0201: { state: passed, fingerprint: 2f7fa5ec4be9, first: agreed, ids: [ 201, 202, 203 ] }
  EE-DES-0204: { state: passed, fingerprint: "593577054644", first: agreed, ids: [ 204, 205, 206 ], caught: "the 75% rule is stated for any four fixed appliances, but ranges, dryers, space heaters and air conditioners are excluded" }
  EE-DES-0207: { state: passed, fingerprint: 8b39170e8bd7, first: agreed, ids: [ 207, 208, 209 ] }
  EE-DES-0210: { state: passed, fingerprint: 30a87356d788, first: agreed, ids: [ 210, 211, 212 ] }
  EE-DES-0213: { state: passed, fingerprint: 436a6ab38649, first: agreed, ids: [ 213 ] }
  EE-DES-0214: { state: passed, fingerprint: aa69bb358a32, first: agreed, ids: [ 214 ] }
  EE-DES-0215: { state: passed, fingerprint: b06562fb8d80, first: agreed, ids: [ 215 ] }
  EE-DES-0301: { state: passed, fingerprint: 62a63640ba1f, first: agreed, ids: [ 301, 302, 303 ] }
  EE-DES-0304: { state: passed, fingerprint: 08626402d371, first: agreed, ids: [ 304, 305, 306 ] }
  EE-DES-0307: { state: disputed, fingerprint: 27c6e2277968, first: agreed, ids: [], caught: "padding: unit load times area through given demand bands, as in 201 and 304" }
  EE-DES-0310: { state: passed, fingerprint: e7f86e62b9f9, first: agreed, ids: [ 310, 311, 312 ] }
  EE-DES-0313: { state: passed, fingerprint: e47daa82696d, first: agreed, ids: [ 313, 314, 315 ] }
  EE-DES-0316: { state: passed, fingerprint: 46f692f1dcf5, first: agreed, ids: [ 316 ], caught: "bakery ovens are kitchen equipment, whose feeder load may not be below the sum of the largest two, so 48 kW can be defended" }
  EE-DES-0317: { state: passed, fingerprint: e73a68f19043, first: agreed, ids: [ 317 ] }
  EE-DES-0318: { state: passed, fingerprint: 5a454f9bbd73, first: agreed, ids: [ 318 ] }
  EE-DES-0401: { state: passed, fingerprint: 40fd9adeafcc, first: agreed, ids: [ 401, 402, 403 ], caught: counting the grounding wire still gives the key }
  EE-DES-0404: { state: passed, fingerprint: 150db3e798ee, first: agreed, ids: [ 404, 405, 406 ] }
  EE-DES-0407: { state: passed, fingerprint: 4103aa124329, first: agreed, ids: [ 407, 408, 409 ] }
  EE-DES-0410: { state: passed, fingerprint: 0cfb6a81aa18, first: agreed, ids: [ 410, 411, 412 ] }
  EE-DES-0413: { state: passed, fingerprint: fbd5e3e58b5a, first: agreed, ids: [ 413, 414, 415 ] }
  EE-DES-0416: { state: passed, fingerprint: 260598d0937b, first: agreed, ids: [ 416, 420, 421 ] }
  EE-DES-0417: { state: passed, fingerprint: 9469322fd0d0, first: agreed, ids: [ 417 ] }
  EE-DES-0418: { state: passed, fingerprint: 81050b915878, first: agreed, ids: [ 418 ] }
  EE-DES-0419: { state: passed, fingerprint: 5302a4a915e9, first: agreed, ids: [ 419 ] }
  EE-DES-0501: { state: passed, fingerprint: 28f5f4da7755, first: agreed, ids: [ 501, 502, 503 ] }
  EE-DES-0504: { state: passed, fingerprint: 5d1a2aeebd1c, first: agreed, ids: [ 504, 505, 506 ] }
  EE-DES-0507: { state: passed, fingerprint: 2c3fe630df51, first: agreed, ids: [ 507, 508, 509 ] }
  EE-DES-0510: { state: passed, fingerprint: febf77fd344f, first: agreed, ids: [ 510, 511, 512 ] }
  EE-DES-0513: { state: passed, fingerprint: bcaff23e1c67, first: agreed, ids: [ 513, 514, 515 ] }
  EE-DES-0516: { state: passed, fingerprint: 801b97e7bbc5, first: agreed, ids: [ 516 ] }
  EE-DES-0517: { state: passed, fingerprint: 86f3ec27c7d5, first: agreed, ids: [ 517 ] }
  EE-DES-0518: { state: passed, fingerprint: 47e4b0768ba0, first: agreed, ids: [ 518 ] }
  EE-DES-0601: { state: passed, fingerprint: b5d5397cb7dc, first: agreed, ids: [ 601, 602, 603 ] }
  EE-DES-0604: { state: passed, fingerprint: 24528837e2b0, first: agreed, ids: [ 604, 605, 606 ] }
  EE-DES-0607: { state: passed, fingerprint: 27b0a82bcab0, first: agreed, ids: [ 607, 608, 609 ], caught: "the source omits the capacitor rule of NEC Article 460, on which the key rests" }
  EE-DES-0610: { state: passed, fingerprint: 5eb80ca9f9bc, first: agreed, ids: [ 610, 611, 612 ] }
  EE-DES-0613: { state: passed, fingerprint: fe8b77e0e2a7, first: agreed, ids: [ 613, 614, 615 ] }
  EE-DES-0616: { state: passed, fingerprint: 32686df0c03a, first: agreed, ids: [ 616 ], caught: the three wrong choices are strawmen }
  EE-DES-0617: { state: passed, fingerprint: cd71356bd89a, first: agreed, ids: [ 617 ] }
  EE-DES-0618: { state: passed, fingerprint: 8bef0eab7ecd, first: agreed, ids: [ 618 ] }
  EE-DES-0619: { state: passed, fingerprint: db5bee1458e6, first: agreed, ids: [ 619 ], caught: the key is the only momentary control among three maintained switches }
  EE-DES-0701: { state: passed, fingerprint: a4e12ba4547f, first: agreed, ids: [ 701, 702, 703 ] }
  EE-DES-0704: { state: passed, fingerprint: e306267222eb, first: agreed, ids: [ 704, 705, 706 ] }
  EE-DES-0707: { state: passed, fingerprint: 7ecf45a0f760, first: agreed, ids: [ 707, 708, 709 ] }
  EE-DES-0710: { state: passed, fingerprint: d3186081433b, first: agreed, ids: [ 710, 711, 712 ] }
  EE-DES-0713: { state: passed, fingerprint: 8767a76178a1, first: agreed, ids: [ 713, 714, 715 ] }
  EE-DES-0716: { state: passed, fingerprint: a705c0b81a98, first: agreed, ids: [ 716, 717, 718 ] }
  EE-DES-0719: { state: passed, fingerprint: cf0c2424ecdd, first: agreed, ids: [ 719 ] }
  EE-DES-0720: { state: passed, fingerprint: 7de517e1c4ff, first: agreed, ids: [ 720 ] }
  EE-DES-0801: { state: passed, fingerprint: 156aed189908, first: agreed, ids: [ 801, 802, 803 ] }
  EE-DES-0804: { state: passed, fingerprint: 60b35558bffe, first: agreed, ids: [ 804, 805, 806 ] }
  EE-DES-0807: { state: passed, fingerprint: bad8b8df64f4, first: agreed, ids: [ 807, 808, 809 ] }
  EE-DES-0810: { state: passed, fingerprint: 19970cc68c68, first: agreed, ids: [ 810, 811, 812 ] }
  EE-DES-0813: { state: passed, fingerprint: 27767fbb409f, first: agreed, ids: [ 813, 814, 815 ] }
  EE-DES-0816: { state: passed, fingerprint: 4eed384cc0cc, first: agreed, ids: [ 816 ], caught: "the explanation says the bond makes a generator separately derived, but the switched neutral does" }
  EE-DES-0817: { state: passed, fingerprint: 05ab390cbc30, first: agreed, ids: [ 817 ] }
  EE-DES-0818: { state: passed, fingerprint: fc6716070a94, first: agreed, ids: [ 818 ] }
  EE-DES-0819: { state: passed, fingerprint: 27153cfc79df, first: agreed, ids: [ 819 ] }
  EE-DES-0901: { state: passed, fingerprint: 560ba44474cb, first: agreed, ids: [ 901, 902, 903 ] }
  EE-DES-0904: { state: passed, fingerprint: d10102be4033, first: agreed, ids: [ 904, 905, 906 ] }
  EE-DES-0907: { state: passed, fingerprint: 23e522e52538, first: agreed, ids: [ 907, 908, 909 ] }
  EE-DES-0910: { state: passed, fingerprint: 17a004f44dbc, first: agreed, ids: [ 910, 911, 912 ] }
  EE-DES-0913: { state: passed, fingerprint: 97926c180832, first: agreed, ids: [ 913 ], caught: the explanation and notes assume a low source ground resistance that the stem does not give }
  EE-DES-0914: { state: passed, fingerprint: ca0c70adfc37, first: agreed, ids: [ 914 ] }
  EE-DES-0915: { state: passed, fingerprint: 06be7e9f3889, first: agreed, ids: [ 915 ] }
  EE-DES-0916: { state: passed, fingerprint: 27fc164f157c, first: agreed, ids: [ 916 ] }
  EE-DES-0917: { state: passed, fingerprint: 1ecf17f88ba9, first: agreed, ids: [ 917 ] }
  EE-DES-1001: { state: passed, fingerprint: 2eade357928b, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-DES-1004: { state: passed, fingerprint: eff8a335bc1a, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-DES-1007: { state: passed, fingerprint: 13c31a4e7aaf, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-DES-1010: { state: passed, fingerprint: c8258cb83b2a, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-DES-1013: { state: passed, fingerprint: 31f621638345, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-DES-1016: { state: passed, fingerprint: 4b9e3c281da8, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-DES-1019: { state: passed, fingerprint: 360ec666589c, first: agreed, ids: [ 1019 ] }
  EE-DES-1020: { state: passed, fingerprint: 0e73c1f1847b, first: agreed, ids: [ 1020 ] }
  EE-DES-1021: { state: passed, fingerprint: 35f127cad420, first: agreed, ids: [ 1021 ] }
  EE-DES-1101: { state: passed, fingerprint: 0049578d7407, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-DES-1104: { state: passed, fingerprint: 78d63f056c2e, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-DES-1107: { state: passed, fingerprint: e13a7e5b9ef0, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-DES-1110: { state: passed, fingerprint: 9a41f8de3b94, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-DES-1113: { state: passed, fingerprint: f44881163d42, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-DES-1116: { state: passed, fingerprint: 82a5e3bdf16a, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-DES-1119: { state: passed, fingerprint: 5bef0c2d9d38, first: agreed, ids: [ 1119, 1120, 1121 ] }
  EE-DES-1122: { state: passed, fingerprint: 3a8c67150697, first: agreed, ids: [ 1122 ] }
  EE-DES-1123: { state: passed, fingerprint: 226962e3a38c, first: agreed, ids: [ 1123 ] }
  EE-DES-1201: { state: passed, fingerprint: 91ee21ee33a9, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-DES-1204: { state: passed, fingerprint: 9e2ea0779e5d, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-DES-1207: { state: passed, fingerprint: f10fd2b6bd94, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-DES-1210: { state: passed, fingerprint: d233d0732853, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-DES-1213: { state: passed, fingerprint: cace114cb205, first: agreed, ids: [ 1213, 1214, 1215 ], caught: '"a further" percentage can be read as adding to the lamp loss, which gives an offered wrong choice' }
  EE-DES-1216: { state: passed, fingerprint: ebb2d2194014, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-DES-1219: { state: passed, fingerprint: ced3c92d4a06, first: agreed, ids: [ 1219 ] }
  EE-DES-1220: { state: passed, fingerprint: 244e3b94c7a8, first: agreed, ids: [ 1220 ] }
  EE-DES-1221: { state: passed, fingerprint: fa95e8bd1ad2, first: agreed, ids: [ 1221 ] }
  EE-DES-1222: { state: passed, fingerprint: 3c7178d68c5e, first: agreed, ids: [ 1222 ] }
  EE-DES-1301: { state: passed, fingerprint: 09086b7e8d88, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-DES-1304: { state: passed, fingerprint: 1c69efb46e52, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-DES-1307: { state: passed, fingerprint: c7789caf76f1, first: agreed, ids: [ 1307 ] }
  EE-DES-1308: { state: passed, fingerprint: 31190b30b648, first: agreed, ids: [ 1308 ] }
  EE-DES-1309: { state: passed, fingerprint: fca71aa30666, first: agreed, ids: [ 1309 ] }
  EE-DES-1310: { state: passed, fingerprint: 47eba45aff23, first: agreed, ids: [ 1310 ] }
  EE-DES-1311: { state: passed, fingerprint: 8f41995aece4, first: agreed, ids: [ 1311 ] }
  EE-DES-1312: { state: passed, fingerprint: 8a83fb4cf04f, first: agreed, ids: [ 1312 ] }
  EE-DES-1313: { state: passed, fingerprint: d985c85a1b21, first: agreed, ids: [ 1313 ] }
  EE-DES-1314: { state: passed, fingerprint: 18eba30ea493, first: agreed, ids: [ 1314 ] }
  EE-DES-1401: { state: passed, fingerprint: 16486df9a34c, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-DES-1404: { state: passed, fingerprint: 2388909b147e, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-DES-1407: { state: passed, fingerprint: 6b13603ac22a, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-DES-1410: { state: passed, fingerprint: 68fe03e68f26, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-DES-1413: { state: passed, fingerprint: fe1b28314961, first: agreed, ids: [ 1413 ] }
  EE-DES-1414: { state: passed, fingerprint: ab31fafc81f3, first: agreed, ids: [ 1414 ] }
  EE-DES-1415: { state: passed, fingerprint: b5e267750bb8, first: agreed, ids: [ 1415 ] }
  EE-DES-1501: { state: passed, fingerprint: bc17c3893ae3, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-DES-1504: { state: passed, fingerprint: 32ba40fca260, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-DES-1507: { state: passed, fingerprint: 821136577fd5, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-DES-1510: { state: passed, fingerprint: 23ebdc577753, first: agreed, ids: [ 1510 ] }
  EE-DES-1511: { state: passed, fingerprint: 3f2416b1f0fd, first: agreed, ids: [ 1511 ] }
  EE-DES-1512: { state: passed, fingerprint: 6d427f473542, first: agreed, ids: [ 1512 ] }
  EE-DES-1513: { state: passed, fingerprint: a7d271dfb5a6, first: agreed, ids: [ 1513 ] }
  EE-DES-1514: { state: passed, fingerprint: dc37fa0ee0dc, first: agreed, ids: [ 1514 ] }
