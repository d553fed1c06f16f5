# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-FLU-0101: { state: passed, fingerprint: 44502cd56864, first: agreed, ids: [ 101, 102, 103 ] }
  EE-FLU-0104: { state: passed, fingerprint: 1c90de124329, first: agreed, ids: [ 104, 105, 106 ] }
  EE-FLU-0107: { state: passed, fingerprint: 7773d3202df4, first: agreed, ids: [ 107, 108, 109 ] }
  EE-FLU-0110: { state: passed, fingerprint: 83540ea8d875, first: agreed, ids: [ 110, 111, 112 ] }
  EE-FLU-0113: { state: passed, fingerprint: 3b85ee9ab2ce, first: agreed, ids: [ 113, 114, 115 ] }
  EE-FLU-0116: { state: passed, fingerprint: 8e39c8b4d00b, first: agreed, ids: [ 116 ] }
  EE-FLU-0117: { state: passed, fingerprint: 63e9d6728b5b, first: agreed, ids: [ 117 ] }
  EE-FLU-0118: { state: passed, fingerprint: 8a53efd52160, first: agreed, ids: [ 118 ] }
  EE-FLU-0119: { state: passed, fingerprint: 0a531391efe6, first: agreed, ids: [ 119 ] }
  EE-FLU-0201: { state: passed, fingerprint: cca233125685, first: agreed, ids: [ 201, 202, 203 ] }
  EE-FLU-0204: { state: passed, fingerprint: b594d59c7997, first: agreed, ids: [ 204, 205, 206 ] }
  EE-FLU-0207: { state: passed, fingerprint: bd8090ae4675, first: agreed, ids: [ 207, 208, 209 ] }
  EE-FLU-0210: { state: passed, fingerprint: 106a6d45b551, first: agreed, ids: [ 210, 211, 212 ] }
  EE-FLU-0213: { state: passed, fingerprint: ab7c442bdee6, first: agreed, ids: [ 213, 214, 215 ] }
  EE-FLU-0216: { state: passed, fingerprint: d97b78fb9284, first: agreed, ids: [ 216 ] }
  EE-FLU-0217: { state: passed, fingerprint: 1eda81e130a1, first: agreed, ids: [ 217 ] }
  EE-FLU-0218: { state: passed, fingerprint: 1e98c7534083, first: agreed, ids: [ 218 ] }
  EE-FLU-0301: { state: passed, fingerprint: 6e0a66435c83, first: agreed, ids: [ 301, 302, 303 ] }
  EE-FLU-0304: { state: passed, fingerprint: 4d6a44ccd8e9, first: agreed, ids: [ 304, 305, 306 ] }
  EE-FLU-0307: { state: passed, fingerprint: ed7d7f44b32a, first: agreed, ids: [ 307, 308, 309 ] }
  EE-FLU-0310: { state: passed, fingerprint: 881316ac8422, first: agreed, ids: [ 310, 311, 312 ] }
  EE-FLU-0313: { state: passed, fingerprint: 35b7d4596bad, first: agreed, ids: [ 313, 314, 315 ] }
  EE-FLU-0316: { state: passed, fingerprint: ed3108001d15, first: agreed, ids: [ 316 ] }
  EE-FLU-0317: { state: passed, fingerprint: 528bceba954e, first: agreed, ids: [ 317 ] }
  EE-FLU-0318: { state: passed, fingerprint: 3ead3aa64b9d, first: agreed, ids: [ 318 ] }
  EE-FLU-0401: { state: passed, fingerprint: "527e73228928", first: agreed, ids: [ 401, 402, 403 ] }
  EE-FLU-0404: { state: passed, fingerprint: 6f5817778896, first: agreed, ids: [ 404, 405, 406 ] }
  EE-FLU-0407: { state: passed, fingerprint: 891ae1cb4a03, first: agreed, ids: [ 407, 408, 409 ] }
  EE-FLU-0410: { state: passed, fingerprint: 9e45930f345a, first: agreed, ids: [ 410, 411, 412 ] }
  EE-FLU-0413: { state: passed, fingerprint: 72eaae75ee55, first: agreed, ids: [ 413, 414, 415 ] }
  EE-FLU-0416: { state: passed, fingerprint: 02133721ae29, first: agreed, ids: [ 416 ] }
  EE-FLU-0417: { state: passed, fingerprint: 75f26fe44c10, first: agreed, ids: [ 417 ] }
  EE-FLU-0418: { state: passed, fingerprint: 1e8ea57ab1f4, first: agreed, ids: [ 418 ] }
  EE-FLU-0501: { state: passed, fingerprint: c696b4935934, first: agreed, ids: [ 501, 502, 503 ] }
  EE-FLU-0504: { state: passed, fingerprint: e59ed6924a31, first: agreed, ids: [ 504, 505, 506 ], caught: "the stem reads as if the tank were lowered to that depth, not filled to it" }
  EE-FLU-0507: { state: passed, fingerprint: 96d9fedfabd6, first: agreed, ids: [ 507, 508, 509 ] }
  EE-FLU-0510: { state: passed, fingerprint: 358c6e6531d1, first: agreed, ids: [ 510 ] }
  EE-FLU-0511: { state: passed, fingerprint: 203094b67adf, first: agreed, ids: [ 511 ] }
  EE-FLU-0601: { state: passed, fingerprint: 364c63315ed8, first: agreed, ids: [ 601, 602, 603 ] }
  EE-FLU-0604: { state: passed, fingerprint: a9f4a4935f8f, first: agreed, ids: [ 604, 605, 606 ] }
  EE-FLU-0607: { state: passed, fingerprint: b33d3aea335a, first: agreed, ids: [ 607, 608, 609 ] }
  EE-FLU-0610: { state: passed, fingerprint: da523c62cc04, first: agreed, ids: [ 610, 611, 612 ] }
  EE-FLU-0613: { state: passed, fingerprint: 88881d150ddf, first: agreed, ids: [ 613 ] }
  EE-FLU-0614: { state: passed, fingerprint: f57d0a8c43d9, first: agreed, ids: [ 614 ], caught: the direction is not said to change with time; in a steady winding flow streamline and pathline are also right }
  EE-FLU-0615: { state: passed, fingerprint: 9ae3de8c7819, first: agreed, ids: [ 615 ] }
  EE-FLU-0701: { state: passed, fingerprint: 7ac80efd170d, first: agreed, ids: [ 701, 702, 703 ] }
  EE-FLU-0704: { state: passed, fingerprint: 2517ddbf6a37, first: agreed, ids: [ 704, 705, 706 ] }
  EE-FLU-0707: { state: passed, fingerprint: 9cdfddba4cc4, first: agreed, ids: [ 707, 708, 709 ] }
  EE-FLU-0710: { state: passed, fingerprint: 5723d5bea7f3, first: agreed, ids: [ 710, 711, 712 ] }
  EE-FLU-0713: { state: passed, fingerprint: 1eba0aec9dbe, first: agreed, ids: [ 713, 714, 715 ] }
  EE-FLU-0716: { state: passed, fingerprint: a9592dfe8c07, first: agreed, ids: [ 716 ] }
  EE-FLU-0717: { state: passed, fingerprint: 8a04d322458a, first: agreed, ids: [ 717 ] }
  EE-FLU-0718: { state: disputed, fingerprint: 5f39b33686b7, first: agreed, ids: [], caught: "padding: same fact as 716, that total head falls while piezometric head can rise" }
  EE-FLU-0801: { state: passed, fingerprint: 3aeac75c98ad, first: agreed, ids: [ 801, 802, 803 ] }
  EE-FLU-0804: { state: passed, fingerprint: 717349bbf33d, first: agreed, ids: [ 804, 805, 806 ] }
  EE-FLU-0807: { state: passed, fingerprint: 658eb1c56a87, first: agreed, ids: [ 807, 808, 809 ] }
  EE-FLU-0810: { state: passed, fingerprint: e025816c718d, first: agreed, ids: [ 810, 811, 812 ] }
  EE-FLU-0813: { state: passed, fingerprint: 7e89d3e2d3d5, first: agreed, ids: [ 813 ] }
  EE-FLU-0814: { state: passed, fingerprint: 3c694e159374, first: agreed, ids: [ 814 ] }
  EE-FLU-0815: { state: passed, fingerprint: 103e8558a654, first: agreed, ids: [ 815 ] }
  EE-FLU-0901: { state: passed, fingerprint: ace462517c34, first: agreed, ids: [ 901, 902, 903 ] }
  EE-FLU-0904: { state: passed, fingerprint: dcd1a73be023, first: agreed, ids: [ 904, 905, 906 ] }
  EE-FLU-0907: { state: passed, fingerprint: 47b3c371431f, first: agreed, ids: [ 907, 908, 909 ] }
  EE-FLU-0910: { state: passed, fingerprint: 4777bf504249, first: agreed, ids: [ 910, 911, 912 ] }
  EE-FLU-0913: { state: passed, fingerprint: 53ea428056f4, first: agreed, ids: [ 913, 914, 915 ] }
  EE-FLU-0916: { state: passed, fingerprint: 59191f0617c2, first: agreed, ids: [ 916 ] }
  EE-FLU-0917: { state: passed, fingerprint: f8be20c717e4, first: agreed, ids: [ 917 ] }
  EE-FLU-0918: { state: passed, fingerprint: 654692df583a, first: agreed, ids: [ 918 ] }
  EE-FLU-1001: { state: passed, fingerprint: 59990bcd413d, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-FLU-1004: { state: passed, fingerprint: c76a6b856d0d, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-FLU-1007: { state: passed, fingerprint: f0d0e0af713c, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-FLU-1010: { state: passed, fingerprint: b808a5d2911c, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-FLU-1013: { state: passed, fingerprint: a1cd6302a4c4, first: agreed, ids: [ 1013 ] }
  EE-FLU-1014: { state: passed, fingerprint: 1ecf4525a20b, first: agreed, ids: [ 1014 ] }
  EE-FLU-1015: { state: passed, fingerprint: 91ca54719cc9, first: agreed, ids: [ 1015 ] }
  EE-FLU-1101: { state: passed, fingerprint: 65c32cf0114d, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-FLU-1104: { state: passed, fingerprint: bc2278f559d7, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-FLU-1107: { state: passed, fingerprint: b4625cf22696, first: agreed, ids: [ 1107, 1108, 1109 ], caught: "the key is the only plausible contraction coefficient, as two choices lie below the discharge coefficient" }
  EE-FLU-1110: { state: passed, fingerprint: 46edc99bb2e0, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-FLU-1113: { state: passed, fingerprint: 3ef759ce7c72, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-FLU-1116: { state: passed, fingerprint: 523bb0f093d6, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-FLU-1119: { state: passed, fingerprint: c97384ab12d1, first: agreed, ids: [ 1119 ] }
  EE-FLU-1120: { state: passed, fingerprint: 5b333afbf043, first: agreed, ids: [ 1120 ] }
  EE-FLU-1121: { state: passed, fingerprint: 752cbc898953, first: agreed, ids: [ 1121 ] }
  EE-FLU-1201: { state: passed, fingerprint: d8c2e5195844, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-FLU-1204: { state: passed, fingerprint: e1f8c8b44c64, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-FLU-1207: { state: passed, fingerprint: ac3813d6e72c, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-FLU-1210: { state: passed, fingerprint: 4dce72f75106, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-FLU-1213: { state: passed, fingerprint: 4728456eee6b, first: agreed, ids: [ 1213 ] }
  EE-FLU-1214: { state: passed, fingerprint: dd5ec439244a, first: agreed, ids: [ 1214 ], caught: "a note says a square is the best closed duct, which holds only among rectangles" }
  EE-FLU-1215: { state: passed, fingerprint: 523c42d04f88, first: agreed, ids: [ 1215 ], caught: "the explanation infers supercritical flow from no wave moving upstream, which is also true of critical flow" }
  EE-FLU-1301: { state: passed, fingerprint: ebe3bd74b644, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-FLU-1304: { state: passed, fingerprint: 4dbe1ba5c251, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-FLU-1307: { state: passed, fingerprint: 25befa4da459, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-FLU-1310: { state: passed, fingerprint: 85156346bc08, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-FLU-1313: { state: passed, fingerprint: 0f5fbe5de864, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-FLU-1316: { state: passed, fingerprint: 10bf51cf73ac, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-FLU-1319: { state: passed, fingerprint: df932fb173c5, first: agreed, ids: [ 1319 ] }
  EE-FLU-1320: { state: passed, fingerprint: 7d63d30a3f92, first: agreed, ids: [ 1320 ] }
  EE-FLU-1321: { state: passed, fingerprint: a0843a1d7597, first: agreed, ids: [ 1321 ], caught: "a note says a blocked outlet does not cause cavitation, which is too broad for pumps in general" }
  EE-FLU-1322: { state: passed, fingerprint: e415304bcb54, first: agreed, ids: [ 1322 ] }
  EE-FLU-1323: { state: passed, fingerprint: 0d3a0c56fa63, first: agreed, ids: [ 1323 ] }
  EE-FLU-1401: { state: passed, fingerprint: 38513dcbd99a, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-FLU-1404: { state: passed, fingerprint: 109dd6db0cd5, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-FLU-1407: { state: passed, fingerprint: 623fa7a675a4, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-FLU-1410: { state: passed, fingerprint: 03b2a2574869, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-FLU-1413: { state: passed, fingerprint: 245365ccfd7f, first: agreed, ids: [ 1413 ] }
  EE-FLU-1414: { state: passed, fingerprint: 6cd044aac6b5, first: agreed, ids: [ 1414 ] }
  EE-FLU-1415: { state: passed, fingerprint: b17304bc98c6, first: agreed, ids: [ 1415 ] }
