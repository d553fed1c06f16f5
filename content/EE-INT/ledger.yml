# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 613, 1016, 1301, 1302, 1303 ]
problems:
  EE-INT-0101: { state: passed, fingerprint: b42b9fc6b382, first: agreed, ids: [ 101, 102, 103 ] }
  EE-INT-0104: { state: passed, fingerprint: 5584608e962f, first: agreed, ids: [ 104, 105, 106 ], caught: "In case 105, putting x = 3 into y″ with no integration gives the key, 36." }
  EE-INT-0107: { state: passed, fingerprint: dad2eb0e204c, first: agreed, ids: [ 107, 108, 109 ] }
  EE-INT-0110: { state: passed, fingerprint: "766020354841", first: agreed, ids: [ 110, 111, 112 ] }
  EE-INT-0113: { state: passed, fingerprint: 964232737b0c, first: agreed, ids: [ 113, 114, 115 ] }
  EE-INT-0116: { state: passed, fingerprint: 1a00c2a48f4b, first: agreed, ids: [ 116 ] }
  EE-INT-0117: { state: passed, fingerprint: e7330596636b, first: agreed, ids: [ 117 ] }
  EE-INT-0118: { state: passed, fingerprint: 2cfb7f3b94a8, first: agreed, ids: [ 118 ], caught: "The explanation states its odd and even rule for any power of x, though one choice with an even power is elementary." }
  EE-INT-0119: { state: passed, fingerprint: b36b55a7239c, first: agreed, ids: [ 119 ] }
  EE-INT-0201: { state: passed, fingerprint: c05bc7cda35e, first: agreed, ids: [ 201, 202, 203 ] }
  EE-INT-0204: { state: passed, fingerprint: 11a9644d3227, first: agreed, ids: [ 204, 205, 206 ] }
  EE-INT-0207: { state: passed, fingerprint: e983e0dd25f1, first: agreed, ids: [ 207, 208, 209 ] }
  EE-INT-0210: { state: passed, fingerprint: 744d206be977, first: agreed, ids: [ 210, 211, 212 ] }
  EE-INT-0213: { state: passed, fingerprint: 6688312281cd, first: agreed, ids: [ 213, 214, 215 ] }
  EE-INT-0216: { state: passed, fingerprint: 1458839dc1fe, first: agreed, ids: [ 216, 217, 218 ] }
  EE-INT-0219: { state: passed, fingerprint: 8c859263e3e9, first: agreed, ids: [ 219 ] }
  EE-INT-0220: { state: passed, fingerprint: d43446273e41, first: agreed, ids: [ 220 ] }
  EE-INT-0221: { state: passed, fingerprint: 3d235eedd1f0, first: agreed, ids: [ 221 ] }
  EE-INT-0222: { state: passed, fingerprint: 51d79e0b65b9, first: agreed, ids: [ 222 ] }
  EE-INT-0301: { state: passed, fingerprint: 9462bc2ee9b0, first: agreed, ids: [ 301, 302, 303 ] }
  EE-INT-0304: { state: passed, fingerprint: 330b58e2265a, first: agreed, ids: [ 304, 305, 306 ] }
  EE-INT-0307: { state: passed, fingerprint: 3043f21978c0, first: agreed, ids: [ 307, 308, 309 ] }
  EE-INT-0310: { state: passed, fingerprint: e56b7f397410, first: agreed, ids: [ 310, 311, 312 ] }
  EE-INT-0313: { state: passed, fingerprint: 0bf92c614506, first: agreed, ids: [ 313, 314, 315 ] }
  EE-INT-0316: { state: passed, fingerprint: 4058270c0064, first: agreed, ids: [ 316 ] }
  EE-INT-0317: { state: passed, fingerprint: 799c4d75e1c9, first: agreed, ids: [ 317 ] }
  EE-INT-0318: { state: disputed, fingerprint: 561011a4050c, first: agreed, ids: [], caught: "Padding: it needs only dx = 2w dw, the first step of 513, and no integration by parts." }
  EE-INT-0319: { state: passed, fingerprint: 87134e27418a, first: agreed, ids: [ 319 ] }
  EE-INT-0401: { state: passed, fingerprint: a73d60e8bf4f, first: agreed, ids: [ 401, 402, 403 ] }
  EE-INT-0404: { state: passed, fingerprint: 0149e7c79fa7, first: agreed, ids: [ 404, 405, 406 ], caught: "At π/3, wrongly integrating cos³ x as sin³ x gives the key." }
  EE-INT-0407: { state: passed, fingerprint: 60486b765734, first: agreed, ids: [ 407, 408, 409 ] }
  EE-INT-0410: { state: passed, fingerprint: 9e8c2a70dd38, first: agreed, ids: [ 410, 411, 412 ] }
  EE-INT-0413: { state: passed, fingerprint: 2071a7740eed, first: agreed, ids: [ 413, 414, 415 ] }
  EE-INT-0416: { state: passed, fingerprint: 9dcfb0377995, first: agreed, ids: [ 416 ] }
  EE-INT-0417: { state: passed, fingerprint: c196b3f128c0, first: agreed, ids: [ 417 ] }
  EE-INT-0418: { state: passed, fingerprint: 44b38101fd2d, first: agreed, ids: [ 418 ] }
  EE-INT-0501: { state: passed, fingerprint: f065b37385b5, first: agreed, ids: [ 501, 502, 503 ] }
  EE-INT-0504: { state: passed, fingerprint: b5f7739382ae, first: agreed, ids: [ 504, 505, 506 ] }
  EE-INT-0507: { state: passed, fingerprint: 5178880ed2ad, first: agreed, ids: [ 507, 508, 509 ] }
  EE-INT-0510: { state: passed, fingerprint: e413288da5bb, first: agreed, ids: [ 510, 511, 512 ] }
  EE-INT-0513: { state: passed, fingerprint: d544af0ed6b6, first: agreed, ids: [ 513, 514, 515 ] }
  EE-INT-0516: { state: passed, fingerprint: ede09ebe3ff2, first: agreed, ids: [ 516 ] }
  EE-INT-0517: { state: passed, fingerprint: 164a3d9b6bf7, first: agreed, ids: [ 517 ] }
  EE-INT-0518: { state: passed, fingerprint: e95b1a804742, first: agreed, ids: [ 518 ] }
  EE-INT-0601: { state: passed, fingerprint: 4575e5ac780c, first: agreed, ids: [ 601, 602, 603 ] }
  EE-INT-0604: { state: passed, fingerprint: 7e1f84322380, first: agreed, ids: [ 604, 605, 606 ] }
  EE-INT-0607: { state: passed, fingerprint: d534e886ffd1, first: agreed, ids: [ 607, 608, 609 ] }
  EE-INT-0610: { state: passed, fingerprint: bafb2a797728, first: agreed, ids: [ 610, 611, 612 ] }
  EE-INT-0613: { state: passed, fingerprint: ebaa2467086c, first: agreed, ids: [ 613 ] }
  EE-INT-0614: { state: passed, fingerprint: 15377a23f333, first: agreed, ids: [ 614 ] }
  EE-INT-0615: { state: passed, fingerprint: 0ee090da35ce, first: agreed, ids: [ 615 ] }
  EE-INT-0701: { state: passed, fingerprint: 453874aac09e, first: agreed, ids: [ 701, 702, 703 ] }
  EE-INT-0704: { state: passed, fingerprint: 3b60671b5945, first: agreed, ids: [ 704, 705, 706 ] }
  EE-INT-0707: { state: passed, fingerprint: b6d6ce6a1c4a, first: agreed, ids: [ 707, 708, 709 ] }
  EE-INT-0710: { state: passed, fingerprint: db1a00eaaace, first: agreed, ids: [ 710, 711, 712 ] }
  EE-INT-0713: { state: passed, fingerprint: 0a7f2cecd243, first: agreed, ids: [ 713 ] }
  EE-INT-0714: { state: passed, fingerprint: 6dffc78ed7bd, first: agreed, ids: [ 714 ] }
  EE-INT-0715: { state: passed, fingerprint: 1398590d8e52, first: agreed, ids: [ 715 ] }
  EE-INT-0716: { state: passed, fingerprint: 998acaf85fb0, first: agreed, ids: [ 716 ] }
  EE-INT-0801: { state: passed, fingerprint: 5c776f26713f, first: agreed, ids: [ 801, 802, 803 ] }
  EE-INT-0804: { state: passed, fingerprint: 61a41f666808, first: agreed, ids: [ 804, 805, 806 ] }
  EE-INT-0807: { state: passed, fingerprint: 970be3693f67, first: agreed, ids: [ 807, 808, 809 ] }
  EE-INT-0810: { state: passed, fingerprint: f521a9a1ada7, first: agreed, ids: [ 810, 811, 812 ] }
  EE-INT-0813: { state: passed, fingerprint: 6ca403d57101, first: agreed, ids: [ 813, 814, 815 ] }
  EE-INT-0816: { state: passed, fingerprint: 43547fba753c, first: agreed, ids: [ 816, 817, 818 ] }
  EE-INT-0819: { state: passed, fingerprint: 144cf54f6bb5, first: agreed, ids: [ 819, 820, 821 ] }
  EE-INT-0822: { state: passed, fingerprint: 0646dc998bb1, first: agreed, ids: [ 822, 823, 824 ] }
  EE-INT-0825: { state: passed, fingerprint: 4d015705e4d4, first: agreed, ids: [ 825 ] }
  EE-INT-0826: { state: passed, fingerprint: cf3e0eed82ed, first: agreed, ids: [ 826 ] }
  EE-INT-0827: { state: passed, fingerprint: 18e8292d7c30, first: agreed, ids: [ 827 ] }
  EE-INT-0901: { state: passed, fingerprint: 4452ccb25df5, first: agreed, ids: [ 901, 902, 903 ] }
  EE-INT-0904: { state: passed, fingerprint: 8bef9443a974, first: agreed, ids: [ 904, 905, 906 ] }
  EE-INT-0907: { state: passed, fingerprint: e8e02a24892f, first: agreed, ids: [ 907, 908, 909 ] }
  EE-INT-0910: { state: passed, fingerprint: 7e20563166d7, first: agreed, ids: [ 910, 911, 912 ] }
  EE-INT-0913: { state: passed, fingerprint: bb0ec63d1195, first: agreed, ids: [ 913, 914, 915 ] }
  EE-INT-0916: { state: passed, fingerprint: 67872dff4a38, first: agreed, ids: [ 916, 917, 918 ] }
  EE-INT-0919: { state: passed, fingerprint: 6d77d15a5a9c, first: agreed, ids: [ 919, 920, 921 ] }
  EE-INT-0922: { state: passed, fingerprint: d85e252fa43a, first: agreed, ids: [ 922, 923, 924 ] }
  EE-INT-0925: { state: passed, fingerprint: 50fda0df93cd, first: agreed, ids: [ 925 ] }
  EE-INT-0926: { state: passed, fingerprint: 472b4d8faf62, first: agreed, ids: [ 926 ] }
  EE-INT-0927: { state: passed, fingerprint: c0d210ea74d4, first: agreed, ids: [ 927 ] }
  EE-INT-1001: { state: passed, fingerprint: de90774b8417, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-INT-1004: { state: passed, fingerprint: 09437254b6d5, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-INT-1007: { state: passed, fingerprint: ad9ab3fddb0e, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-INT-1010: { state: passed, fingerprint: 6175385b1845, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-INT-1013: { state: passed, fingerprint: 9ee6ee8ae3e5, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-INT-1016: { state: passed, fingerprint: ea2fb104e009, first: agreed, ids: [ 1016 ] }
  EE-INT-1017: { state: passed, fingerprint: 4e02b5755608, first: agreed, ids: [ 1017 ], caught: "The stem does not fix the ends of the arc, and every curve holds some arc of that length." }
  EE-INT-1018: { state: passed, fingerprint: 0cca1f73d44b, first: agreed, ids: [ 1018 ] }
  EE-INT-1101: { state: passed, fingerprint: d0351eb79d71, first: agreed, ids: [ 1101, 1102, 1103 ], caught: "A note reads as the distance from the centroid up to the curve, which is not its number." }
  EE-INT-1104: { state: passed, fingerprint: 0a037af2a4e9, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-INT-1107: { state: passed, fingerprint: bb060b79a0e2, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-INT-1110: { state: passed, fingerprint: d6e991d3529f, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-INT-1113: { state: passed, fingerprint: a75caec67ed2, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-INT-1116: { state: passed, fingerprint: 497864700b93, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-INT-1119: { state: passed, fingerprint: ab7e02badd6e, first: agreed, ids: [ 1119 ] }
  EE-INT-1120: { state: passed, fingerprint: a43880e6be22, first: agreed, ids: [ 1120 ] }
  EE-INT-1121: { state: passed, fingerprint: efbc87d291b5, first: agreed, ids: [ 1121 ] }
  EE-INT-1201: { state: passed, fingerprint: d233546c465d, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-INT-1204: { state: passed, fingerprint: b77c1d454bb5, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-INT-1207: { state: passed, fingerprint: bc63d4517bc8, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-INT-1210: { state: passed, fingerprint: 7ebc8df3f55f, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-INT-1213: { state: passed, fingerprint: 9d0770f018cf, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-INT-1216: { state: passed, fingerprint: ea90d2a92f3b, first: agreed, ids: [ 1216 ] }
  EE-INT-1217: { state: passed, fingerprint: 0b95d7263efb, first: agreed, ids: [ 1217 ] }
  EE-INT-1301: { state: passed, fingerprint: ead36c69e086, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-INT-1304: { state: passed, fingerprint: 66c49363fa10, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-INT-1307: { state: passed, fingerprint: 2a222646b850, first: agreed, ids: [ 1307, 1308, 1309 ], caught: "In case 1309, lifting only the wound cable through the full 40 m gives the key." }
  EE-INT-1310: { state: passed, fingerprint: 8b9865310b26, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-INT-1313: { state: passed, fingerprint: b6cbbb25674c, first: agreed, ids: [ 1313, 1314, 1315 ], caught: "In case 1315 the centroid is 1 m deep, so unit weight times area gives the key, which also echoes 9.81." }
  EE-INT-1316: { state: passed, fingerprint: af378af0ff73, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-INT-1319: { state: passed, fingerprint: 3dcd0903e42a, first: agreed, ids: [ 1319 ] }
  EE-INT-1320: { state: passed, fingerprint: bc936de43e9e, first: agreed, ids: [ 1320 ] }
  EE-INT-1401: { state: passed, fingerprint: ddc7a6aa5867, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-INT-1404: { state: passed, fingerprint: f941646ef6d4, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-INT-1407: { state: passed, fingerprint: 0dc926901c0c, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-INT-1410: { state: passed, fingerprint: 86533483f13b, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-INT-1413: { state: passed, fingerprint: 2182177a1144, first: agreed, ids: [ 1413 ] }
  EE-INT-1414: { state: passed, fingerprint: 480bde8a8f2e, first: agreed, ids: [ 1414 ], caught: "The working ends at 36 m, a wrong choice, and never reaches the key." }
  EE-INT-1501: { state: passed, fingerprint: a33f330f6362, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-INT-1504: { state: passed, fingerprint: c7acdfcf81c6, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-INT-1507: { state: passed, fingerprint: dd5a0987356c, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-INT-1510: { state: passed, fingerprint: a8c069e5e269, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-INT-1513: { state: passed, fingerprint: bd612ed18c3c, first: agreed, ids: [ 1513, 1514, 1515 ] }
  EE-INT-1516: { state: passed, fingerprint: 627be6adb02f, first: agreed, ids: [ 1516 ] }
  EE-INT-1517: { state: passed, fingerprint: 1b47308cb003, first: agreed, ids: [ 1517 ], caught: "Adding the main diagonal, 3 + 2, gives the key, and the working shows no result." }
  EE-INT-1518: { state: passed, fingerprint: 3ec3eee5e50e, first: agreed, ids: [ 1518 ] }
  EE-INT-1519: { state: passed, fingerprint: a3baf8fac459, first: agreed, ids: [ 1519 ] }
