# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-EDA-0101: { state: passed, fingerprint: 24c5bf849c60, first: agreed, ids: [ 101, 102, 103 ] }
  EE-EDA-0104: { state: passed, fingerprint: fcaffc45356b, first: agreed, ids: [ 104, 105, 106 ] }
  EE-EDA-0107: { state: passed, fingerprint: ec4da4ef061c, first: agreed, ids: [ 107, 108, 109 ] }
  EE-EDA-0110: { state: passed, fingerprint: 793d21fa2317, first: agreed, ids: [ 110 ] }
  EE-EDA-0111: { state: passed, fingerprint: 87d52beeff86, first: agreed, ids: [ 111 ] }
  EE-EDA-0112: { state: passed, fingerprint: b1dde5f45c00, first: agreed, ids: [ 112 ] }
  EE-EDA-0113: { state: passed, fingerprint: f18b3fa9bb63, first: agreed, ids: [ 113 ] }
  EE-EDA-0114: { state: passed, fingerprint: a3843ebb1ac8, first: agreed, ids: [ 114 ] }
  EE-EDA-0115: { state: passed, fingerprint: ce57ba05baca, first: agreed, ids: [ 115 ] }
  EE-EDA-0201: { state: passed, fingerprint: 88d24d455164, first: agreed, ids: [ 201, 202, 203, 204 ] }
  EE-EDA-0205: { state: passed, fingerprint: c97c1c7e2283, first: agreed, ids: [ 205, 206, 207 ] }
  EE-EDA-0208: { state: passed, fingerprint: 8cf1743aaaf2, first: agreed, ids: [ 208, 209, 210 ] }
  EE-EDA-0211: { state: passed, fingerprint: 5d9f339bc5a6, first: agreed, ids: [ 211, 212, 213 ] }
  EE-EDA-0214: { state: passed, fingerprint: cdc412d301c0, first: agreed, ids: [ 214, 215, 216 ] }
  EE-EDA-0217: { state: passed, fingerprint: d8ff05deb45f, first: agreed, ids: [ 217, 218, 219 ] }
  EE-EDA-0220: { state: passed, fingerprint: 2ba9d7df34ee, first: agreed, ids: [ 220, 221, 222, 223 ] }
  EE-EDA-0224: { state: passed, fingerprint: 2b4a06ba7b29, first: agreed, ids: [ 224, 225, 226 ] }
  EE-EDA-0227: { state: passed, fingerprint: 882c799adfe6, first: agreed, ids: [ 227, 228, 229 ] }
  EE-EDA-0230: { state: passed, fingerprint: a273ed338f5d, first: agreed, ids: [ 230 ], caught: "the explanation says any dependence makes multiple failures far more common, which is too broad" }
  EE-EDA-0231: { state: passed, fingerprint: a0ea0f196667, first: agreed, ids: [ 231 ] }
  EE-EDA-0232: { state: passed, fingerprint: 489ccaecc49e, first: agreed, ids: [ 232 ] }
  EE-EDA-0301: { state: passed, fingerprint: eacbbb9789b5, first: agreed, ids: [ 301, 302, 303 ] }
  EE-EDA-0304: { state: passed, fingerprint: d2abf8d136a6, first: agreed, ids: [ 304, 305, 306 ] }
  EE-EDA-0307: { state: passed, fingerprint: b04b23060e62, first: agreed, ids: [ 307, 308, 309 ] }
  EE-EDA-0310: { state: passed, fingerprint: 07786760d33a, first: agreed, ids: [ 310, 311, 312 ] }
  EE-EDA-0313: { state: passed, fingerprint: 8a434c8c8a16, first: agreed, ids: [ 313, 314, 315 ] }
  EE-EDA-0316: { state: passed, fingerprint: 92557765a2f4, first: agreed, ids: [ 316, 317, 318 ] }
  EE-EDA-0319: { state: passed, fingerprint: eadec2534685, first: agreed, ids: [ 319, 320, 321 ] }
  EE-EDA-0322: { state: passed, fingerprint: 05c0d5c15f27, first: agreed, ids: [ 322 ] }
  EE-EDA-0323: { state: passed, fingerprint: 99c4ec06f54a, first: agreed, ids: [ 323 ] }
  EE-EDA-0324: { state: passed, fingerprint: 9d144958b51a, first: agreed, ids: [ 324 ] }
  EE-EDA-0401: { state: passed, fingerprint: 439ab42fcb1f, first: agreed, ids: [ 401, 402, 403 ] }
  EE-EDA-0404: { state: passed, fingerprint: 196dc553953c, first: agreed, ids: [ 404, 405, 406 ] }
  EE-EDA-0407: { state: passed, fingerprint: 3d18dea468ec, first: agreed, ids: [ 407, 408, 409 ] }
  EE-EDA-0410: { state: passed, fingerprint: 4a3cdf616e8e, first: agreed, ids: [ 410, 411, 412 ] }
  EE-EDA-0413: { state: passed, fingerprint: 7d1626ae83b4, first: agreed, ids: [ 413, 414, 415 ] }
  EE-EDA-0416: { state: passed, fingerprint: e2026b716dba, first: agreed, ids: [ 416, 417, 418 ] }
  EE-EDA-0419: { state: passed, fingerprint: b61078d7686f, first: agreed, ids: [ 419 ] }
  EE-EDA-0420: { state: passed, fingerprint: 66d5400e595f, first: agreed, ids: [ 420 ] }
  EE-EDA-0421: { state: passed, fingerprint: c773f786b1fb, first: agreed, ids: [ 421 ] }
  EE-EDA-0501: { state: passed, fingerprint: 9cadb481f0b6, first: agreed, ids: [ 501, 502, 503 ] }
  EE-EDA-0504: { state: passed, fingerprint: b9ed62472cca, first: agreed, ids: [ 504, 505, 506 ] }
  EE-EDA-0507: { state: passed, fingerprint: 72c9d78ca19d, first: agreed, ids: [ 507, 508, 509 ] }
  EE-EDA-0510: { state: passed, fingerprint: 758a54e36d67, first: agreed, ids: [ 510, 511, 512 ] }
  EE-EDA-0513: { state: passed, fingerprint: 17c2e18941b2, first: agreed, ids: [ 513, 514, 515 ] }
  EE-EDA-0516: { state: passed, fingerprint: 1e13665c4a86, first: agreed, ids: [ 516 ] }
  EE-EDA-0517: { state: passed, fingerprint: 855f40a38245, first: agreed, ids: [ 517 ] }
  EE-EDA-0518: { state: passed, fingerprint: 719849cf7749, first: agreed, ids: [ 518 ] }
  EE-EDA-0601: { state: passed, fingerprint: 5551f1918630, first: agreed, ids: [ 601, 602, 603 ] }
  EE-EDA-0604: { state: passed, fingerprint: c6165f671223, first: agreed, ids: [ 604, 605, 606 ] }
  EE-EDA-0607: { state: passed, fingerprint: b0cce9bf12cd, first: agreed, ids: [ 607, 608, 609 ] }
  EE-EDA-0610: { state: passed, fingerprint: 314790ed05cb, first: agreed, ids: [ 610, 611, 612 ] }
  EE-EDA-0613: { state: passed, fingerprint: ee9684984fce, first: agreed, ids: [ 613 ] }
  EE-EDA-0614: { state: passed, fingerprint: 8c05726b4769, first: agreed, ids: [ 614 ] }
  EE-EDA-0615: { state: passed, fingerprint: 58bf01aa0b20, first: agreed, ids: [ 615 ] }
  EE-EDA-0616: { state: passed, fingerprint: 023ef4a41758, first: agreed, ids: [ 616 ] }
  EE-EDA-0617: { state: passed, fingerprint: 31a308185f29, first: agreed, ids: [ 617 ] }
  EE-EDA-0701: { state: passed, fingerprint: 10c5a1f49d28, first: agreed, ids: [ 701, 702, 703 ] }
  EE-EDA-0704: { state: passed, fingerprint: fcf25e362d33, first: agreed, ids: [ 704, 705, 706, 707 ], caught: "the stem does not give the divisor of s, and the choice with √(n − 1) is right in texts that divide by n" }
  EE-EDA-0708: { state: passed, fingerprint: b3ffd069bd1b, first: agreed, ids: [ 708, 709, 710 ] }
  EE-EDA-0711: { state: passed, fingerprint: f3548beb8cc8, first: agreed, ids: [ 711, 712, 713 ] }
  EE-EDA-0714: { state: passed, fingerprint: 3ce704346bcd, first: agreed, ids: [ 714, 715, 716 ] }
  EE-EDA-0717: { state: passed, fingerprint: de9e78e4c889, first: agreed, ids: [ 717, 718, 719 ] }
  EE-EDA-0720: { state: passed, fingerprint: 5be6dcb24c02, first: agreed, ids: [ 720, 721, 722 ] }
  EE-EDA-0723: { state: passed, fingerprint: f5e999ec7d87, first: agreed, ids: [ 723, 724, 725 ] }
  EE-EDA-0726: { state: passed, fingerprint: fde3a92e45b4, first: agreed, ids: [ 726 ] }
  EE-EDA-0727: { state: passed, fingerprint: 4633165d277a, first: agreed, ids: [ 727 ] }
  EE-EDA-0728: { state: passed, fingerprint: 279e4b140cd4, first: agreed, ids: [ 728 ] }
  EE-EDA-0801: { state: passed, fingerprint: 3ebe694b4d4c, first: agreed, ids: [ 801, 802, 803 ] }
  EE-EDA-0804: { state: passed, fingerprint: 0c921f6ade46, first: agreed, ids: [ 804, 805, 806 ] }
  EE-EDA-0807: { state: passed, fingerprint: 8c461749124a, first: agreed, ids: [ 807, 808, 809 ] }
  EE-EDA-0810: { state: passed, fingerprint: 20117521005f, first: agreed, ids: [ 810, 811, 812 ] }
  EE-EDA-0813: { state: passed, fingerprint: a816b5b93c35, first: agreed, ids: [ 813 ] }
  EE-EDA-0814: { state: passed, fingerprint: ed09a16d6fdd, first: agreed, ids: [ 814 ] }
  EE-EDA-0815: { state: passed, fingerprint: f8f79781119a, first: agreed, ids: [ 815 ] }
  EE-EDA-0816: { state: passed, fingerprint: 553bfcfd552e, first: agreed, ids: [ 816 ], caught: 'the key is the only cautious choice, against three that begin "The data show"' }
  EE-EDA-0817: { state: passed, fingerprint: 7477dacb8f90, first: agreed, ids: [ 817 ] }
  EE-EDA-0818: { state: passed, fingerprint: 197e70e11555, first: agreed, ids: [ 818 ] }
  EE-EDA-0819: { state: passed, fingerprint: d89094d4586c, first: agreed, ids: [ 819 ] }
  EE-EDA-0901: { state: passed, fingerprint: a53a12b7a444, first: agreed, ids: [ 901, 902, 903, 904 ], caught: "the stem does not define s, and the choice with √(n − 1) is right in texts that divide by n" }
  EE-EDA-0905: { state: passed, fingerprint: c9de4155e93f, first: agreed, ids: [ 905, 906, 907 ] }
  EE-EDA-0908: { state: passed, fingerprint: 93c2531b97e9, first: agreed, ids: [ 908, 909, 910 ] }
  EE-EDA-0911: { state: passed, fingerprint: a409f9e9cfa4, first: agreed, ids: [ 911, 912, 913 ] }
  EE-EDA-0914: { state: passed, fingerprint: fa86f4180a3a, first: agreed, ids: [ 914, 915, 916 ] }
  EE-EDA-0917: { state: passed, fingerprint: 4ce33d84576e, first: agreed, ids: [ 917, 918, 919 ] }
  EE-EDA-0920: { state: passed, fingerprint: 8a4b90e9656c, first: agreed, ids: [ 920, 921, 922 ] }
  EE-EDA-0923: { state: passed, fingerprint: c0a3c89e9e67, first: agreed, ids: [ 923 ] }
  EE-EDA-0924: { state: passed, fingerprint: 115daa334826, first: agreed, ids: [ 924 ] }
  EE-EDA-1001: { state: passed, fingerprint: b06553270565, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-EDA-1004: { state: passed, fingerprint: 5dd84e03ddeb, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-EDA-1007: { state: passed, fingerprint: 61c62269498a, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-EDA-1010: { state: passed, fingerprint: a33146684557, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-EDA-1013: { state: passed, fingerprint: 32547d24a085, first: agreed, ids: [ 1013 ] }
  EE-EDA-1014: { state: passed, fingerprint: 8177e5df35a1, first: agreed, ids: [ 1014 ] }
  EE-EDA-1015: { state: passed, fingerprint: 0987c175d2de, first: agreed, ids: [ 1015 ] }
  EE-EDA-1016: { state: passed, fingerprint: eefb75f1a0aa, first: agreed, ids: [ 1016 ] }
  EE-EDA-1101: { state: passed, fingerprint: 09140e2856f7, first: agreed, ids: [ 1101, 1102, 1103, 1104 ] }
  EE-EDA-1105: { state: passed, fingerprint: cf225001eb22, first: agreed, ids: [ 1105, 1106, 1107 ] }
  EE-EDA-1108: { state: passed, fingerprint: 76c59f698e8f, first: agreed, ids: [ 1108, 1109, 1110 ] }
  EE-EDA-1111: { state: passed, fingerprint: 5b139a74b800, first: agreed, ids: [ 1111, 1112, 1113 ] }
  EE-EDA-1114: { state: passed, fingerprint: 10a8f4dfa1b2, first: agreed, ids: [ 1114, 1115, 1116 ] }
  EE-EDA-1117: { state: passed, fingerprint: 36d18496bdfc, first: agreed, ids: [ 1117, 1118, 1119 ] }
  EE-EDA-1120: { state: passed, fingerprint: 9fe181b8ef6a, first: agreed, ids: [ 1120, 1121, 1122 ] }
  EE-EDA-1123: { state: passed, fingerprint: 79f55851712e, first: agreed, ids: [ 1123 ] }
  EE-EDA-1124: { state: passed, fingerprint: 286497b0120e, first: agreed, ids: [ 1124 ] }
  EE-EDA-1125: { state: passed, fingerprint: 17a0906b6e2e, first: agreed, ids: [ 1125 ] }
  EE-EDA-1126: { state: passed, fingerprint: 230fe0d7a8db, first: agreed, ids: [ 1126 ] }
  EE-EDA-1127: { state: passed, fingerprint: e19dd4b2f0c4, first: agreed, ids: [ 1127 ] }
  EE-EDA-1128: { state: passed, fingerprint: 65defbf9044d, first: agreed, ids: [ 1128 ] }
  EE-EDA-1201: { state: passed, fingerprint: 07b26a3c88e0, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-EDA-1204: { state: passed, fingerprint: 72bb601e7667, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-EDA-1207: { state: passed, fingerprint: 25bf576b6f33, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-EDA-1210: { state: passed, fingerprint: 70491c41941b, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-EDA-1213: { state: passed, fingerprint: fba9815432b6, first: agreed, ids: [ 1213 ] }
  EE-EDA-1214: { state: passed, fingerprint: 8660e79c64a7, first: agreed, ids: [ 1214 ] }
  EE-EDA-1215: { state: passed, fingerprint: f1de293337d3, first: agreed, ids: [ 1215 ] }
  EE-EDA-1301: { state: passed, fingerprint: 7c1ccb52fae4, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-EDA-1304: { state: passed, fingerprint: 882ff7c485b6, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-EDA-1307: { state: passed, fingerprint: 385dddbd01b3, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-EDA-1310: { state: passed, fingerprint: 3a8e7f2481a6, first: agreed, ids: [ 1310 ] }
  EE-EDA-1311: { state: passed, fingerprint: f127f4017514, first: agreed, ids: [ 1311 ] }
  EE-EDA-1312: { state: passed, fingerprint: 4a841eaccf2a, first: agreed, ids: [ 1312 ] }
  EE-EDA-1313: { state: passed, fingerprint: db6202087acb, first: agreed, ids: [ 1313 ] }
  EE-EDA-1314: { state: passed, fingerprint: 706e93c480ec, first: agreed, ids: [ 1314 ] }
  EE-EDA-1401: { state: passed, fingerprint: 7ffcd24ba159, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-EDA-1404: { state: passed, fingerprint: 93f73d3787da, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-EDA-1407: { state: passed, fingerprint: cad81ec4abe9, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-EDA-1410: { state: passed, fingerprint: 2a810a75c5a6, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-EDA-1413: { state: passed, fingerprint: 43f79a2d37e9, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-EDA-1416: { state: passed, fingerprint: a325d99323b8, first: agreed, ids: [ 1416, 1417, 1418 ] }
  EE-EDA-1419: { state: passed, fingerprint: fe7dc678b67b, first: agreed, ids: [ 1419 ] }
  EE-EDA-1420: { state: passed, fingerprint: 8192970cbb98, first: agreed, ids: [ 1420 ], caught: "the stem does not say that the process is symmetric and midway between the limits, so moving the mean can be defended" }
  EE-EDA-1421: { state: passed, fingerprint: 2d681a9c961b, first: agreed, ids: [ 1421 ] }
  EE-EDA-1422: { state: passed, fingerprint: 71244a63cb60, first: agreed, ids: [ 1422 ] }
  EE-EDA-1423: { state: passed, fingerprint: ee2571174b10, first: agreed, ids: [ 1423 ] }
