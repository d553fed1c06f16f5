# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 516 ]
problems:
  EE-TRG-0101: { state: passed, fingerprint: 3cacb08b2d28, first: agreed, ids: [ 101, 102, 103 ], caught: "a note calls the supplement the larger side of an equation, whose sides are equal" }
  EE-TRG-0104: { state: passed, fingerprint: d7d62583316f, first: agreed, ids: [ 104, 105, 106 ] }
  EE-TRG-0107: { state: passed, fingerprint: 9907aad6ec47, first: agreed, ids: [ 107, 108, 109 ] }
  EE-TRG-0110: { state: passed, fingerprint: de5d1e48bee0, first: agreed, ids: [ 110, 111, 112 ] }
  EE-TRG-0113: { state: passed, fingerprint: efbf15b6475f, first: agreed, ids: [ 113 ] }
  EE-TRG-0114: { state: passed, fingerprint: cf2823a80214, first: agreed, ids: [ 114 ] }
  EE-TRG-0201: { state: passed, fingerprint: f0b0e9357484, first: agreed, ids: [ 201, 202, 203 ] }
  EE-TRG-0204: { state: passed, fingerprint: a2b3d614f044, first: agreed, ids: [ 204, 205, 206 ] }
  EE-TRG-0207: { state: passed, fingerprint: 86a32d618f96, first: agreed, ids: [ 207, 208, 209 ] }
  EE-TRG-0210: { state: passed, fingerprint: ade6741f7be5, first: agreed, ids: [ 210 ] }
  EE-TRG-0211: { state: passed, fingerprint: 8013e67112fe, first: agreed, ids: [ 211 ] }
  EE-TRG-0212: { state: passed, fingerprint: ae9dfe5b6b5a, first: agreed, ids: [ 212 ] }
  EE-TRG-0213: { state: passed, fingerprint: 79436eef5fdf, first: agreed, ids: [ 213 ] }
  EE-TRG-0301: { state: passed, fingerprint: 50bf92d6f22d, first: agreed, ids: [ 301, 302, 303 ] }
  EE-TRG-0307: { state: passed, fingerprint: 5bc8a366d6e1, first: agreed, ids: [ 307, 308, 309 ] }
  EE-TRG-0310: { state: passed, fingerprint: 4483ddd49704, first: agreed, ids: [ 310, 311, 312 ] }
  EE-TRG-0313: { state: passed, fingerprint: 988bd5d5d6a0, first: agreed, ids: [ 313 ] }
  EE-TRG-0314: { state: passed, fingerprint: 0015b4c2482e, first: agreed, ids: [ 314 ] }
  EE-TRG-0315: { state: passed, fingerprint: 8238bce99c41, first: agreed, ids: [ 315 ] }
  EE-TRG-0316: { state: passed, fingerprint: d3e647ec8c5b, first: agreed, ids: [ 316 ] }
  EE-TRG-0401: { state: passed, fingerprint: 90fd467bd74f, first: agreed, ids: [ 401, 402, 403 ] }
  EE-TRG-0404: { state: passed, fingerprint: a8655633e3fe, first: agreed, ids: [ 404, 405, 406 ] }
  EE-TRG-0407: { state: passed, fingerprint: 8fc9285a4a0a, first: agreed, ids: [ 407, 408, 409 ] }
  EE-TRG-0410: { state: passed, fingerprint: 764cea64742d, first: agreed, ids: [ 410, 411, 412 ] }
  EE-TRG-0413: { state: passed, fingerprint: 8c8993d618a2, first: agreed, ids: [ 413 ] }
  EE-TRG-0414: { state: passed, fingerprint: ff3f74d25a33, first: agreed, ids: [ 414 ] }
  EE-TRG-0415: { state: passed, fingerprint: 4b07045bea3b, first: agreed, ids: [ 415 ] }
  EE-TRG-0416: { state: passed, fingerprint: 4d502f278b27, first: agreed, ids: [ 416 ] }
  EE-TRG-0417: { state: passed, fingerprint: 0685fadfb46d, first: agreed, ids: [ 417 ] }
  EE-TRG-0501: { state: passed, fingerprint: 9b96e58dc807, first: agreed, ids: [ 501, 502, 503 ] }
  EE-TRG-0504: { state: passed, fingerprint: 486a26c4a26f, first: agreed, ids: [ 504, 505, 506 ] }
  EE-TRG-0507: { state: passed, fingerprint: f14a4c259a95, first: agreed, ids: [ 507, 508, 509 ] }
  EE-TRG-0510: { state: passed, fingerprint: f496c5990e52, first: agreed, ids: [ 510, 511, 512 ] }
  EE-TRG-0513: { state: passed, fingerprint: d44af524bbd8, first: agreed, ids: [ 513, 514, 515 ] }
  EE-TRG-0516: { state: passed, fingerprint: 803b9ac8447d, first: agreed, ids: [ 516 ] }
  EE-TRG-0517: { state: passed, fingerprint: 5af495f14ab8, first: agreed, ids: [ 517 ] }
  EE-TRG-0601: { state: passed, fingerprint: 51f92f350d9f, first: agreed, ids: [ 601, 602, 603 ] }
  EE-TRG-0604: { state: passed, fingerprint: 6befd14a4498, first: agreed, ids: [ 604, 605, 606 ] }
  EE-TRG-0607: { state: passed, fingerprint: 5dddf721fa75, first: agreed, ids: [ 607, 608, 609 ] }
  EE-TRG-0610: { state: passed, fingerprint: 686be162035a, first: agreed, ids: [ 610, 611, 612 ] }
  EE-TRG-0613: { state: passed, fingerprint: 9318f5841d6c, first: agreed, ids: [ 613, 614, 615 ] }
  EE-TRG-0616: { state: passed, fingerprint: 814c174d17c3, first: agreed, ids: [ 616, 617, 618 ] }
  EE-TRG-0619: { state: passed, fingerprint: 70d41c92d782, first: agreed, ids: [ 619 ] }
  EE-TRG-0620: { state: passed, fingerprint: 60d06bddea66, first: agreed, ids: [ 620 ] }
  EE-TRG-0701: { state: passed, fingerprint: 0dcf0e78afe9, first: agreed, ids: [ 701, 702, 703 ] }
  EE-TRG-0704: { state: passed, fingerprint: e3b5ef242b56, first: agreed, ids: [ 704, 705, 706 ] }
  EE-TRG-0707: { state: passed, fingerprint: d2fe6dbd940a, first: agreed, ids: [ 707, 708, 709 ] }
  EE-TRG-0710: { state: passed, fingerprint: 9f1600750304, first: agreed, ids: [ 710, 711, 712 ] }
  EE-TRG-0713: { state: disputed, fingerprint: 996c89ee1877, first: agreed, ids: [], caught: the figure is nearly to scale and every wrong choice is plainly too long for it; in one case the key is also the only whole number }
  EE-TRG-0716: { state: passed, fingerprint: 6813a8bc5d6e, first: agreed, ids: [ 716 ], caught: "two angles and the included side can be defended, as they give no ratio until the third angle is found; the law of cosines is not the only start" }
  EE-TRG-0717: { state: passed, fingerprint: f532f7ca0093, first: agreed, ids: [ 717 ] }
  EE-TRG-0718: { state: passed, fingerprint: f9593b77e7b4, first: agreed, ids: [ 718 ] }
  EE-TRG-0801: { state: passed, fingerprint: f5e9906124a3, first: agreed, ids: [ 801, 802, 803 ] }
  EE-TRG-0804: { state: passed, fingerprint: 460f613363e4, first: agreed, ids: [ 804, 805, 806 ] }
  EE-TRG-0807: { state: passed, fingerprint: 102096ad852e, first: agreed, ids: [ 807, 808, 809 ] }
  EE-TRG-0810: { state: passed, fingerprint: 447d4967d784, first: agreed, ids: [ 810, 811, 812 ] }
  EE-TRG-0813: { state: passed, fingerprint: 25261a0a55d4, first: agreed, ids: [ 813, 814, 815 ], caught: "in one case the angle at the lighthouse is 85°, so leaving out its sine lands within 0.4% of the key" }
  EE-TRG-0816: { state: passed, fingerprint: 0aa2fb06ad16, first: agreed, ids: [ 816 ] }
  EE-TRG-0817: { state: passed, fingerprint: 74cb29684b1a, first: agreed, ids: [ 817 ] }
  EE-TRG-0901: { state: passed, fingerprint: 25afee9ce627, first: agreed, ids: [ 901, 902, 903 ] }
  EE-TRG-0904: { state: passed, fingerprint: 204ccfb35686, first: agreed, ids: [ 904, 905, 906 ] }
  EE-TRG-0907: { state: passed, fingerprint: 037c96cefdf1, first: agreed, ids: [ 907, 908, 909 ] }
  EE-TRG-0910: { state: passed, fingerprint: b676730b91a3, first: agreed, ids: [ 910, 911, 912 ] }
  EE-TRG-0913: { state: passed, fingerprint: ae5dea742416, first: agreed, ids: [ 913, 914, 915 ] }
  EE-TRG-0916: { state: passed, fingerprint: "162065721136", first: agreed, ids: [ 916 ], caught: 'the question is garbled: "It belongs where which lines meet"' }
  EE-TRG-0917: { state: passed, fingerprint: 8de1430abb07, first: agreed, ids: [ 917 ] }
  EE-TRG-1001: { state: passed, fingerprint: c13f0fc86fb9, first: agreed, ids: [ 1001, 1002, 1003 ], caught: the explanation defines the excess by the angles instead of by their sum }
  EE-TRG-1004: { state: passed, fingerprint: 265a8b7096fb, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-TRG-1007: { state: passed, fingerprint: 936228b6d5e8, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-TRG-1010: { state: passed, fingerprint: fd951bcd9eb9, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-TRG-1013: { state: passed, fingerprint: 64eeb6a15d6a, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-TRG-1016: { state: passed, fingerprint: ba4fd30be892, first: agreed, ids: [ 1016 ] }
  EE-TRG-1017: { state: passed, fingerprint: 182af0405ea7, first: agreed, ids: [ 1017 ] }
  EE-TRG-1018: { state: passed, fingerprint: 2b2d2dbe0842, first: agreed, ids: [ 1018 ] }
  EE-TRG-1101: { state: passed, fingerprint: 978732d9d587, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-TRG-1104: { state: passed, fingerprint: 8d758cc432f1, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-TRG-1107: { state: passed, fingerprint: 3bb1e850760a, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-TRG-1110: { state: passed, fingerprint: f05863b638b0, first: agreed, ids: [ 1110 ] }
  EE-TRG-1111: { state: passed, fingerprint: 049161470eff, first: agreed, ids: [ 1111 ] }
  EE-TRG-1112: { state: passed, fingerprint: b22c9cf9ab84, first: agreed, ids: [ 1112 ], caught: the explanation never says that its ratio is tanh x }
  EE-TRG-1201: { state: passed, fingerprint: 4934cf404149, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-TRG-1204: { state: passed, fingerprint: 7f3177894851, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-TRG-1207: { state: passed, fingerprint: 058e1653730f, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-TRG-1210: { state: passed, fingerprint: 81e9fd8f8b35, first: agreed, ids: [ 1210, 1211, 1212 ], caught: "in one case each s − side is another side, so the root of the product of the sides gives the key" }
  EE-TRG-1213: { state: passed, fingerprint: c220a573b4cd, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-TRG-1216: { state: passed, fingerprint: d3f4cde515cb, first: agreed, ids: [ 1216 ] }
  EE-TRG-1217: { state: passed, fingerprint: fc75e34d4086, first: agreed, ids: [ 1217 ] }
  EE-TRG-1301: { state: passed, fingerprint: 38cab02b0581, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-TRG-1304: { state: passed, fingerprint: f235ae385dc0, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-TRG-1307: { state: passed, fingerprint: 7c507da8d5a7, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-TRG-1310: { state: passed, fingerprint: d1f917ee4d95, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-TRG-1313: { state: passed, fingerprint: e2c0eb44e107, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-TRG-1316: { state: passed, fingerprint: de36381cb56a, first: agreed, ids: [ 1316 ] }
  EE-TRG-1317: { state: passed, fingerprint: 3d14ed4f385b, first: agreed, ids: [ 1317 ] }
  EE-TRG-1401: { state: passed, fingerprint: 00967db89466, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-TRG-1404: { state: passed, fingerprint: bbd370c128e0, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-TRG-1407: { state: passed, fingerprint: f180b79e5bdb, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-TRG-1410: { state: passed, fingerprint: 6d66d4d8d885, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-TRG-1413: { state: passed, fingerprint: d9d0fe8ffc99, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-TRG-1416: { state: passed, fingerprint: aa14df3c4046, first: agreed, ids: [ 1416, 1417, 1418 ] }
  EE-TRG-1419: { state: passed, fingerprint: b46d9488f199, first: agreed, ids: [ 1419 ] }
  EE-TRG-1420: { state: passed, fingerprint: 7658576a1cbb, first: agreed, ids: [ 1420 ] }
  EE-TRG-1501: { state: passed, fingerprint: bb601a1dfcd0, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-TRG-1504: { state: passed, fingerprint: 6fb01dac61dc, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-TRG-1507: { state: passed, fingerprint: faa050d0d472, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-TRG-1510: { state: passed, fingerprint: 0d71a695d3a7, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-TRG-1513: { state: passed, fingerprint: 27e763d8330d, first: agreed, ids: [ 1513 ] }
  EE-TRG-1514: { state: passed, fingerprint: b466c69807a6, first: agreed, ids: [ 1514 ], caught: "the explanation says the surface slopes more near a pole, where it is nearly level; the key is the only choice that names no zone" }
