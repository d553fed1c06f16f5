# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 113, 114, 115, 116, 117, 118, 801, 802, 803 ]
problems:
  EE-ACM-0101: { state: passed, fingerprint: 895baeec8013, first: agreed, ids: [ 101, 102, 103 ] }
  EE-ACM-0104: { state: passed, fingerprint: e58df6d38295, first: agreed, ids: [ 104, 105, 106 ] }
  EE-ACM-0107: { state: passed, fingerprint: 7488e7b59f36, first: agreed, ids: [ 107, 108, 109 ] }
  EE-ACM-0110: { state: passed, fingerprint: 9ef233762ee4, first: agreed, ids: [ 110, 111, 112 ] }
  EE-ACM-0113: { state: passed, fingerprint: 327c326dadad, first: agreed, ids: [ 113, 114, 115 ] }
  EE-ACM-0116: { state: passed, fingerprint: b03c33eb2da3, first: agreed, ids: [ 116, 117, 118 ], caught: "Dropping the fifth harmonic too lands within 0.7% of the key, and no choice catches it" }
  EE-ACM-0119: { state: passed, fingerprint: 94ef06023268, first: agreed, ids: [ 119 ] }
  EE-ACM-0120: { state: passed, fingerprint: d6a597560d25, first: agreed, ids: [ 120 ] }
  EE-ACM-0121: { state: passed, fingerprint: ebf27e275107, first: agreed, ids: [ 121 ] }
  EE-ACM-0122: { state: passed, fingerprint: 66f7d9658dce, first: agreed, ids: [ 122 ] }
  EE-ACM-0201: { state: passed, fingerprint: 8d426ee51180, first: agreed, ids: [ 201, 202, 203 ] }
  EE-ACM-0204: { state: passed, fingerprint: 0011bfa67140, first: agreed, ids: [ 204, 205, 206 ] }
  EE-ACM-0207: { state: passed, fingerprint: 9c74e60db9e5, first: agreed, ids: [ 207, 208, 209, 210 ] }
  EE-ACM-0211: { state: passed, fingerprint: aa44cb07b1a9, first: agreed, ids: [ 211, 212, 213 ] }
  EE-ACM-0214: { state: passed, fingerprint: c141868dd205, first: agreed, ids: [ 214, 215, 216 ] }
  EE-ACM-0217: { state: passed, fingerprint: 7b52b8c0e800, first: agreed, ids: [ 217, 218, 219 ] }
  EE-ACM-0220: { state: passed, fingerprint: 7cb0d11b7f87, first: agreed, ids: [ 220, 221, 222 ] }
  EE-ACM-0223: { state: passed, fingerprint: 43bf8b792e33, first: agreed, ids: [ 223, 224, 225 ] }
  EE-ACM-0226: { state: passed, fingerprint: 7995c0d84547, first: agreed, ids: [ 226 ] }
  EE-ACM-0227: { state: passed, fingerprint: 2f7abb70c34a, first: agreed, ids: [ 227 ] }
  EE-ACM-0228: { state: passed, fingerprint: 9a9720df935f, first: agreed, ids: [ 228 ] }
  EE-ACM-0229: { state: passed, fingerprint: bbc51c90acb3, first: agreed, ids: [ 229 ] }
  EE-ACM-0301: { state: passed, fingerprint: cd4e7f3c14a5, first: agreed, ids: [ 301, 302, 303 ] }
  EE-ACM-0304: { state: passed, fingerprint: f2c6c83f74ab, first: agreed, ids: [ 304, 305, 306 ] }
  EE-ACM-0307: { state: passed, fingerprint: d1f9eb50ecab, first: agreed, ids: [ 307, 308, 309 ] }
  EE-ACM-0310: { state: passed, fingerprint: 60ac6ee63849, first: agreed, ids: [ 310, 311, 312 ] }
  EE-ACM-0313: { state: passed, fingerprint: 00d98c009a54, first: agreed, ids: [ 313, 314, 315 ] }
  EE-ACM-0316: { state: passed, fingerprint: 56bdec57ad56, first: agreed, ids: [ 316, 317, 318 ] }
  EE-ACM-0319: { state: passed, fingerprint: 5e565ce5d871, first: agreed, ids: [ 319 ] }
  EE-ACM-0320: { state: passed, fingerprint: 69868c672d29, first: agreed, ids: [ 320 ] }
  EE-ACM-0321: { state: passed, fingerprint: 03d5affa8130, first: agreed, ids: [ 321 ] }
  EE-ACM-0322: { state: passed, fingerprint: 42a3f4102116, first: agreed, ids: [ 322 ] }
  EE-ACM-0401: { state: passed, fingerprint: e1478385144b, first: agreed, ids: [ 401, 402, 403 ] }
  EE-ACM-0404: { state: passed, fingerprint: 710a3aa08761, first: agreed, ids: [ 404, 405, 406 ] }
  EE-ACM-0407: { state: passed, fingerprint: 786a005e5083, first: agreed, ids: [ 407, 408, 409 ] }
  EE-ACM-0410: { state: passed, fingerprint: 81ea460eae14, first: agreed, ids: [ 410, 411, 412 ] }
  EE-ACM-0413: { state: passed, fingerprint: 80d0a8f7a2de, first: agreed, ids: [ 413, 414, 415 ] }
  EE-ACM-0416: { state: passed, fingerprint: cc608436a447, first: agreed, ids: [ 416, 417, 418 ] }
  EE-ACM-0419: { state: passed, fingerprint: a368ee3b3fb7, first: agreed, ids: [ 419 ] }
  EE-ACM-0420: { state: passed, fingerprint: 584cf30d5b29, first: agreed, ids: [ 420 ] }
  EE-ACM-0421: { state: passed, fingerprint: 0dad92bfae40, first: agreed, ids: [ 421 ] }
  EE-ACM-0422: { state: passed, fingerprint: 0d3fa20a169b, first: agreed, ids: [ 422 ] }
  EE-ACM-0423: { state: passed, fingerprint: aef2267c8a5e, first: agreed, ids: [ 423 ] }
  EE-ACM-0501: { state: passed, fingerprint: bef92983e9b2, first: agreed, ids: [ 501, 502, 503, 504 ] }
  EE-ACM-0505: { state: passed, fingerprint: b4848f445ec2, first: agreed, ids: [ 505, 506, 507 ] }
  EE-ACM-0508: { state: passed, fingerprint: 4bb73cc6efe3, first: agreed, ids: [ 508, 509, 510 ] }
  EE-ACM-0511: { state: passed, fingerprint: 42a1aa946bbe, first: agreed, ids: [ 511, 512, 513 ] }
  EE-ACM-0514: { state: passed, fingerprint: e156f78b3dc8, first: agreed, ids: [ 514, 515, 516 ] }
  EE-ACM-0517: { state: passed, fingerprint: 6b1f1ebba71d, first: agreed, ids: [ 517 ], caught: "The stem did not say three-phase, so the pulsating stator field could be defended" }
  EE-ACM-0518: { state: passed, fingerprint: 3f19f32d42ca, first: agreed, ids: [ 518 ] }
  EE-ACM-0519: { state: passed, fingerprint: e2afcae91662, first: agreed, ids: [ 519 ], caught: "All three wrong choices said steady, so the key stood out" }
  EE-ACM-0520: { state: passed, fingerprint: 23949b65fcf0, first: agreed, ids: [ 520 ] }
  EE-ACM-0521: { state: passed, fingerprint: ec38e67357da, first: agreed, ids: [ 521 ] }
  EE-ACM-0601: { state: passed, fingerprint: 6356a562ba88, first: agreed, ids: [ 601, 602, 603 ] }
  EE-ACM-0604: { state: passed, fingerprint: 9d76a0b50f38, first: agreed, ids: [ 604, 605, 606 ] }
  EE-ACM-0607: { state: passed, fingerprint: 30e96202d104, first: agreed, ids: [ 607, 608, 609 ] }
  EE-ACM-0610: { state: passed, fingerprint: b18905b55949, first: agreed, ids: [ 610, 611, 612 ] }
  EE-ACM-0613: { state: passed, fingerprint: 2c2cc03180fb, first: agreed, ids: [ 613 ] }
  EE-ACM-0614: { state: passed, fingerprint: 052b246c4c79, first: agreed, ids: [ 614 ] }
  EE-ACM-0615: { state: passed, fingerprint: 227749205c3e, first: agreed, ids: [ 615 ] }
  EE-ACM-0701: { state: passed, fingerprint: 3bef493c23d8, first: agreed, ids: [ 701, 702, 703 ] }
  EE-ACM-0704: { state: passed, fingerprint: cf22a9349c50, first: agreed, ids: [ 704, 705, 706 ] }
  EE-ACM-0707: { state: passed, fingerprint: 252b7ee74719, first: agreed, ids: [ 707, 708, 709 ] }
  EE-ACM-0710: { state: passed, fingerprint: 3bd32e60b892, first: agreed, ids: [ 710, 711, 712 ] }
  EE-ACM-0713: { state: passed, fingerprint: 31c7a82d7c1d, first: agreed, ids: [ 713, 714, 715 ] }
  EE-ACM-0716: { state: passed, fingerprint: b756011727de, first: agreed, ids: [ 716 ] }
  EE-ACM-0717: { state: passed, fingerprint: eac60c95016f, first: agreed, ids: [ 717 ] }
  EE-ACM-0718: { state: passed, fingerprint: c45153b4a84a, first: agreed, ids: [ 718 ] }
  EE-ACM-0719: { state: passed, fingerprint: 82a455f8c685, first: agreed, ids: [ 719 ] }
  EE-ACM-0720: { state: passed, fingerprint: 09e13e1588e5, first: agreed, ids: [ 720 ] }
  EE-ACM-0801: { state: passed, fingerprint: 160107eae3ce, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ACM-0804: { state: passed, fingerprint: f73853c5afaa, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ACM-0807: { state: passed, fingerprint: 6e10d707d88e, first: agreed, ids: [ 807, 808, 809 ] }
  EE-ACM-0810: { state: passed, fingerprint: 088e240462eb, first: agreed, ids: [ 810, 811, 812 ] }
  EE-ACM-0813: { state: passed, fingerprint: 78e27d3f8b77, first: agreed, ids: [ 813, 814, 815 ] }
  EE-ACM-0816: { state: passed, fingerprint: 2e3ba0f3e912, first: agreed, ids: [ 816, 817, 818 ] }
  EE-ACM-0819: { state: passed, fingerprint: 1309cbe1e28a, first: agreed, ids: [ 819 ] }
  EE-ACM-0820: { state: passed, fingerprint: df637eb7884e, first: agreed, ids: [ 820 ] }
  EE-ACM-0821: { state: passed, fingerprint: 7cc770f53658, first: agreed, ids: [ 821 ] }
  EE-ACM-0901: { state: passed, fingerprint: 0a874d341928, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ACM-0904: { state: passed, fingerprint: b8d6440a167f, first: agreed, ids: [ 904, 905, 906 ] }
  EE-ACM-0907: { state: passed, fingerprint: 12fa255ab460, first: agreed, ids: [ 907, 908, 909 ], caught: "Skipping the stator resistance gave 0.56 against a key of 0.57, and no choice caught it" }
  EE-ACM-0910: { state: passed, fingerprint: 6c8919a66db1, first: agreed, ids: [ 910, 911, 912 ] }
  EE-ACM-0913: { state: passed, fingerprint: 5d42d4486d41, first: agreed, ids: [ 913, 914, 915 ] }
  EE-ACM-0916: { state: passed, fingerprint: adab08c8cf11, first: agreed, ids: [ 916, 917, 918 ], caught: "The key was the only plausible torque, and the wye-delta mistake had no basis in the stem" }
  EE-ACM-0919: { state: passed, fingerprint: 77daf4e56a59, first: agreed, ids: [ 919, 920, 921 ] }
  EE-ACM-0922: { state: passed, fingerprint: 44a38caeaa26, first: agreed, ids: [ 922 ] }
  EE-ACM-0923: { state: passed, fingerprint: 048f53b6be5f, first: agreed, ids: [ 923 ] }
  EE-ACM-0924: { state: passed, fingerprint: 12af52b34306, first: agreed, ids: [ 924 ] }
  EE-ACM-0925: { state: passed, fingerprint: 7cf43d681790, first: agreed, ids: [ 925 ] }
  EE-ACM-1001: { state: passed, fingerprint: efc064b15c1f, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ACM-1004: { state: passed, fingerprint: 5fea30c29b4e, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-ACM-1007: { state: passed, fingerprint: 6506264c8c36, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-ACM-1010: { state: passed, fingerprint: c394433238ed, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-ACM-1013: { state: passed, fingerprint: bd9ebaec9338, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-ACM-1016: { state: passed, fingerprint: a48827030409, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-ACM-1019: { state: passed, fingerprint: 583eff58d119, first: agreed, ids: [ 1019 ] }
  EE-ACM-1020: { state: passed, fingerprint: bb0adcba9f9f, first: agreed, ids: [ 1020 ] }
  EE-ACM-1021: { state: passed, fingerprint: "431573605692", first: agreed, ids: [ 1021 ] }
  EE-ACM-1101: { state: passed, fingerprint: 2326861ff61c, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-ACM-1104: { state: passed, fingerprint: ce5984aef771, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-ACM-1107: { state: passed, fingerprint: 4b63d7ce7bd5, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ACM-1110: { state: passed, fingerprint: 74a3b525b687, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-ACM-1113: { state: passed, fingerprint: 50e304973fc3, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-ACM-1116: { state: passed, fingerprint: 2783a7cebda2, first: agreed, ids: [ 1116, 1117, 1118 ], caught: The stored-energy note told of a mistake that nobody makes }
  EE-ACM-1119: { state: passed, fingerprint: 2ba688c7b740, first: agreed, ids: [ 1119 ] }
  EE-ACM-1120: { state: passed, fingerprint: 3651c890e287, first: agreed, ids: [ 1120 ], caught: "The stem's 250 rpm lay below 257 rpm, but the explanation puts the dip above it" }
  EE-ACM-1121: { state: passed, fingerprint: aaa4a217ce83, first: agreed, ids: [ 1121 ] }
  EE-ACM-1122: { state: passed, fingerprint: 3809793cf439, first: agreed, ids: [ 1122 ] }
  EE-ACM-1201: { state: passed, fingerprint: c61965008a31, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ACM-1204: { state: passed, fingerprint: 425c8d1d8ec3, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-ACM-1207: { state: passed, fingerprint: 9f2a8099db2c, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-ACM-1210: { state: passed, fingerprint: 0931409f6c5f, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-ACM-1213: { state: passed, fingerprint: 790c0160778a, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-ACM-1216: { state: passed, fingerprint: fcd56c97a0e7, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-ACM-1219: { state: passed, fingerprint: 8347610feecc, first: agreed, ids: [ 1219 ], caught: "A note implied that the reconnection keeps the direction, but it reverses the field unless two lines are swapped" }
  EE-ACM-1220: { state: passed, fingerprint: 8dc3d43335f1, first: agreed, ids: [ 1220 ] }
  EE-ACM-1221: { state: passed, fingerprint: 25c2908dcca5, first: agreed, ids: [ 1221 ] }
  EE-ACM-1222: { state: passed, fingerprint: fd6b05bd366e, first: agreed, ids: [ 1222 ] }
  EE-ACM-1301: { state: passed, fingerprint: 939493a4559e, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-ACM-1304: { state: passed, fingerprint: 05cc1f523f04, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-ACM-1307: { state: passed, fingerprint: 430a7531c8fe, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-ACM-1310: { state: passed, fingerprint: d9bb63b49103, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-ACM-1313: { state: passed, fingerprint: b8c5826baf72, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-ACM-1316: { state: passed, fingerprint: c7894670efe2, first: agreed, ids: [ 1316 ] }
  EE-ACM-1317: { state: passed, fingerprint: a09a23bf2bda, first: agreed, ids: [ 1317 ] }
  EE-ACM-1318: { state: passed, fingerprint: 102e5b8b5c2a, first: agreed, ids: [ 1318 ] }
  EE-ACM-1319: { state: passed, fingerprint: 0f5db4f941fe, first: agreed, ids: [ 1319 ] }
  EE-ACM-1320: { state: passed, fingerprint: 5d3f00fce1e5, first: agreed, ids: [ 1320 ] }
  EE-ACM-1401: { state: passed, fingerprint: 308deab8089e, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-ACM-1404: { state: passed, fingerprint: b3abe6bca891, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-ACM-1407: { state: passed, fingerprint: cfaaf0385caa, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-ACM-1410: { state: passed, fingerprint: a0be75181c70, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-ACM-1413: { state: passed, fingerprint: 117b7591c7b4, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-ACM-1416: { state: passed, fingerprint: 5111b79eff0d, first: agreed, ids: [ 1416 ], caught: "Pulling in any load that it can start is too broad: it fails for a load whose torque rises with speed" }
  EE-ACM-1417: { state: passed, fingerprint: ee3673ccdfa5, first: agreed, ids: [ 1417 ] }
  EE-ACM-1418: { state: passed, fingerprint: 926b76269b95, first: agreed, ids: [ 1418 ], caught: "Across the field axis can be read as at right angles to it, where the torque is zero" }
  EE-ACM-1419: { state: passed, fingerprint: 191dd1f2109c, first: agreed, ids: [ 1419 ] }
