# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 717, 718, 719, 726 ]
problems:
  EE-ACC-0101: { state: passed, fingerprint: 6c6a6db88118, first: agreed, ids: [ 101, 102, 103 ] }
  EE-ACC-0104: { state: passed, fingerprint: 1cacb00e55ec, first: agreed, ids: [ 104, 105, 106 ] }
  EE-ACC-0107: { state: passed, fingerprint: b3afc97d7b01, first: agreed, ids: [ 107, 108, 109 ] }
  EE-ACC-0110: { state: passed, fingerprint: 9ff56bc7456a, first: agreed, ids: [ 110, 111, 112 ] }
  EE-ACC-0113: { state: passed, fingerprint: 843a1c6b299d, first: agreed, ids: [ 113, 114, 115 ] }
  EE-ACC-0116: { state: passed, fingerprint: ab03713b7ec0, first: agreed, ids: [ 116 ] }
  EE-ACC-0117: { state: passed, fingerprint: 0f6267a7500a, first: agreed, ids: [ 117 ] }
  EE-ACC-0118: { state: passed, fingerprint: fa8961b65456, first: agreed, ids: [ 118 ] }
  EE-ACC-0201: { state: passed, fingerprint: ac7322a15f65, first: agreed, ids: [ 201, 202, 203 ] }
  EE-ACC-0204: { state: passed, fingerprint: 0bf790ff3b4a, first: agreed, ids: [ 204, 205, 206 ] }
  EE-ACC-0207: { state: passed, fingerprint: 9d0373b87808, first: agreed, ids: [ 207, 208, 209 ] }
  EE-ACC-0210: { state: passed, fingerprint: 8d190ed0e7d1, first: agreed, ids: [ 210, 211, 212 ] }
  EE-ACC-0213: { state: passed, fingerprint: 95789ab6f454, first: agreed, ids: [ 213, 214, 215 ] }
  EE-ACC-0216: { state: passed, fingerprint: 37773f26bfa0, first: agreed, ids: [ 216 ], caught: 'Garbled note: "nothing of that peak heats more"' }
  EE-ACC-0217: { state: passed, fingerprint: 259d6c4e66f0, first: agreed, ids: [ 217 ] }
  EE-ACC-0218: { state: passed, fingerprint: 2d29801afca1, first: agreed, ids: [ 218 ] }
  EE-ACC-0301: { state: passed, fingerprint: 55a9d21cf69c, first: agreed, ids: [ 301, 302, 303, 304 ] }
  EE-ACC-0305: { state: passed, fingerprint: 58037662f0dd, first: agreed, ids: [ 305, 306, 307 ] }
  EE-ACC-0308: { state: passed, fingerprint: bfa5451c15e2, first: agreed, ids: [ 308, 309, 310 ] }
  EE-ACC-0311: { state: passed, fingerprint: 04cd9a348f30, first: agreed, ids: [ 311, 312, 313 ] }
  EE-ACC-0314: { state: passed, fingerprint: abf69bf5e09f, first: agreed, ids: [ 314, 315, 316 ] }
  EE-ACC-0317: { state: passed, fingerprint: 0760dda7930c, first: agreed, ids: [ 317, 318, 319 ] }
  EE-ACC-0323: { state: passed, fingerprint: 47049ab30206, first: agreed, ids: [ 323, 324, 325 ] }
  EE-ACC-0326: { state: passed, fingerprint: 696c8f975d2d, first: agreed, ids: [ 326, 327, 328 ] }
  EE-ACC-0329: { state: passed, fingerprint: 9eac140284f9, first: agreed, ids: [ 329 ] }
  EE-ACC-0330: { state: passed, fingerprint: 73da774429d9, first: agreed, ids: [ 330 ] }
  EE-ACC-0331: { state: passed, fingerprint: 1f3392f48ada, first: agreed, ids: [ 331 ] }
  EE-ACC-0401: { state: passed, fingerprint: 5ebb1949a3ec, first: agreed, ids: [ 401, 402, 403 ] }
  EE-ACC-0404: { state: passed, fingerprint: 634751310ca4, first: agreed, ids: [ 404, 405, 406 ] }
  EE-ACC-0407: { state: passed, fingerprint: 39f7243a4fb1, first: agreed, ids: [ 407, 408, 409 ] }
  EE-ACC-0410: { state: passed, fingerprint: 4b33245419b6, first: agreed, ids: [ 410, 411, 412 ] }
  EE-ACC-0413: { state: passed, fingerprint: 61cf305ff82f, first: agreed, ids: [ 413, 414, 415 ] }
  EE-ACC-0416: { state: passed, fingerprint: e9f043a87f81, first: agreed, ids: [ 416, 417, 418 ] }
  EE-ACC-0419: { state: passed, fingerprint: 13f21232d907, first: agreed, ids: [ 419, 420, 421 ] }
  EE-ACC-0422: { state: passed, fingerprint: da73396d1aa0, first: agreed, ids: [ 422 ] }
  EE-ACC-0423: { state: passed, fingerprint: 223ad54faad9, first: agreed, ids: [ 423 ] }
  EE-ACC-0424: { state: passed, fingerprint: 1bd7a0e712d1, first: agreed, ids: [ 424 ], caught: 'The working never reaches 120°, and "a sound ammeter" misreads' }
  EE-ACC-0501: { state: passed, fingerprint: 3a202094976d, first: agreed, ids: [ 501, 502, 503 ] }
  EE-ACC-0504: { state: passed, fingerprint: 40bdb939a02b, first: agreed, ids: [ 504, 505, 506 ] }
  EE-ACC-0507: { state: passed, fingerprint: f22df3ea3620, first: agreed, ids: [ 507, 508, 509 ] }
  EE-ACC-0510: { state: passed, fingerprint: cbc9da13ef9a, first: agreed, ids: [ 510, 511, 512 ] }
  EE-ACC-0513: { state: passed, fingerprint: d322a2fe097c, first: agreed, ids: [ 513, 514, 515 ] }
  EE-ACC-0516: { state: passed, fingerprint: 5863efd139e7, first: agreed, ids: [ 516, 517, 518 ] }
  EE-ACC-0519: { state: passed, fingerprint: a28c8a292ac4, first: agreed, ids: [ 519, 520, 521 ] }
  EE-ACC-0522: { state: passed, fingerprint: 65352ab491ad, first: agreed, ids: [ 522, 523, 524 ] }
  EE-ACC-0525: { state: disputed, fingerprint: 5067fb53b1e0, first: agreed, ids: [], caught: "Padding: without its two strawmen it needs only the fact of 116" }
  EE-ACC-0526: { state: passed, fingerprint: feaa88e553dd, first: agreed, ids: [ 526 ] }
  EE-ACC-0601: { state: passed, fingerprint: 2e52dabc0af0, first: agreed, ids: [ 601, 602, 603 ] }
  EE-ACC-0604: { state: passed, fingerprint: abf78bdea6d8, first: agreed, ids: [ 604, 605, 606 ] }
  EE-ACC-0607: { state: passed, fingerprint: acf4c4e4b686, first: agreed, ids: [ 607, 608, 609 ] }
  EE-ACC-0610: { state: passed, fingerprint: a081ad257d87, first: agreed, ids: [ 610, 611, 612 ] }
  EE-ACC-0613: { state: passed, fingerprint: 347e4e39f00b, first: agreed, ids: [ 613, 614, 615 ] }
  EE-ACC-0619: { state: passed, fingerprint: 1280a927b96b, first: agreed, ids: [ 619, 620, 621 ] }
  EE-ACC-0625: { state: passed, fingerprint: 061aa019e676, first: agreed, ids: [ 625 ] }
  EE-ACC-0626: { state: passed, fingerprint: e19f778a1971, first: agreed, ids: [ 626 ] }
  EE-ACC-0627: { state: passed, fingerprint: e5b6449715ad, first: agreed, ids: [ 627 ] }
  EE-ACC-0701: { state: passed, fingerprint: 52d4492218f4, first: agreed, ids: [ 701, 702, 703, 704 ] }
  EE-ACC-0705: { state: passed, fingerprint: e1cbe115d596, first: agreed, ids: [ 705, 706, 707 ] }
  EE-ACC-0708: { state: passed, fingerprint: 14f26c4ebdd1, first: agreed, ids: [ 708, 709, 710 ] }
  EE-ACC-0711: { state: passed, fingerprint: 68ab6c17ce4c, first: agreed, ids: [ 711, 712, 713 ] }
  EE-ACC-0714: { state: passed, fingerprint: 7c202d5c9c87, first: agreed, ids: [ 714, 715, 716 ] }
  EE-ACC-0717: { state: passed, fingerprint: c19b4a2aad70, first: agreed, ids: [ 717, 718, 719 ] }
  EE-ACC-0720: { state: passed, fingerprint: 418a32e179eb, first: agreed, ids: [ 720, 721, 722 ] }
  EE-ACC-0726: { state: passed, fingerprint: 0d2052f9b05f, first: agreed, ids: [ 726 ] }
  EE-ACC-0727: { state: passed, fingerprint: 2377ae443300, first: agreed, ids: [ 727 ] }
  EE-ACC-0728: { state: passed, fingerprint: e02a055ec512, first: agreed, ids: [ 728 ] }
  EE-ACC-0801: { state: passed, fingerprint: 5645904af4f0, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ACC-0804: { state: passed, fingerprint: b8679d95d06d, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ACC-0807: { state: passed, fingerprint: 8165a8029b19, first: agreed, ids: [ 807, 808, 809 ] }
  EE-ACC-0810: { state: passed, fingerprint: 93739b8c80fb, first: agreed, ids: [ 810, 811, 812 ] }
  EE-ACC-0813: { state: passed, fingerprint: c3e34ef96df8, first: agreed, ids: [ 813, 814, 815 ] }
  EE-ACC-0816: { state: passed, fingerprint: 702b6e1a4b19, first: agreed, ids: [ 816, 817, 818 ], caught: A note reads as though leaving out the stray capacitance narrows the range; it widens it }
  EE-ACC-0819: { state: passed, fingerprint: 6f1c4c06d61c, first: agreed, ids: [ 819, 820, 821 ] }
  EE-ACC-0828: { state: passed, fingerprint: 0e5bd302ac32, first: agreed, ids: [ 828 ] }
  EE-ACC-0829: { state: passed, fingerprint: ef2b40e56ec2, first: agreed, ids: [ 829 ] }
  EE-ACC-0830: { state: passed, fingerprint: 2b3d24eee446, first: agreed, ids: [ 830 ], caught: "Second defensible choice: \"C across it\" can mean across L, which is the key's circuit" }
  EE-ACC-0831: { state: passed, fingerprint: 03e2368fb153, first: agreed, ids: [ 831 ] }
  EE-ACC-0901: { state: passed, fingerprint: 03b5c6b0243b, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ACC-0904: { state: passed, fingerprint: b412dbb05028, first: agreed, ids: [ 904, 905, 906 ] }
  EE-ACC-0907: { state: passed, fingerprint: fc7c77fcdff4, first: agreed, ids: [ 907, 908, 909 ] }
  EE-ACC-0910: { state: passed, fingerprint: e296b17ee8c4, first: agreed, ids: [ 910, 911, 912 ] }
  EE-ACC-0913: { state: passed, fingerprint: 8524351ba134, first: agreed, ids: [ 913, 914, 915 ] }
  EE-ACC-0916: { state: passed, fingerprint: 7383378e22a0, first: agreed, ids: [ 916, 917, 918 ] }
  EE-ACC-0922: { state: passed, fingerprint: 60e1f6092ca7, first: agreed, ids: [ 922 ] }
  EE-ACC-0923: { state: passed, fingerprint: 85114c52af50, first: agreed, ids: [ 923 ] }
  EE-ACC-0924: { state: passed, fingerprint: 2b88d0345520, first: agreed, ids: [ 924 ] }
  EE-ACC-1001: { state: passed, fingerprint: 2d211541b8a3, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ACC-1004: { state: passed, fingerprint: d078f09c889a, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-ACC-1007: { state: passed, fingerprint: 8c1d2c3d52e5, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-ACC-1010: { state: passed, fingerprint: d184811d3fa7, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-ACC-1013: { state: passed, fingerprint: 2a81d0014c8f, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-ACC-1016: { state: passed, fingerprint: 2d6b0e1c5f25, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-ACC-1019: { state: passed, fingerprint: b211a69f3598, first: agreed, ids: [ 1019, 1020, 1021 ] }
  EE-ACC-1022: { state: passed, fingerprint: b035eb435414, first: agreed, ids: [ 1022 ] }
  EE-ACC-1023: { state: passed, fingerprint: f5761fa9f2bf, first: agreed, ids: [ 1023 ] }
  EE-ACC-1024: { state: passed, fingerprint: 287f2f32f8de, first: agreed, ids: [ 1024 ], caught: "Second defensible choice: in a reciprocal network the y21 test also gives y12" }
  EE-ACC-1101: { state: passed, fingerprint: e28cd073a74e, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-ACC-1104: { state: passed, fingerprint: cb4f9ea583b7, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-ACC-1107: { state: passed, fingerprint: 1c23038190a1, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ACC-1110: { state: passed, fingerprint: 834c3b4fbe34, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-ACC-1113: { state: passed, fingerprint: 8aaa0165e8d2, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-ACC-1116: { state: passed, fingerprint: 84d82edb8fc4, first: agreed, ids: [ 1116, 1117, 1118 ], caught: Isolation for the ohmmeter test has no lockout or test for voltage }
  EE-ACC-1119: { state: passed, fingerprint: 0e64bebe346a, first: agreed, ids: [ 1119 ] }
  EE-ACC-1120: { state: passed, fingerprint: ff597c869020, first: agreed, ids: [ 1120 ] }
  EE-ACC-1121: { state: passed, fingerprint: c16fd1e67bbd, first: agreed, ids: [ 1121 ] }
  EE-ACC-1122: { state: passed, fingerprint: b1c40456d0c2, first: agreed, ids: [ 1122 ] }
  EE-ACC-1201: { state: passed, fingerprint: a011f44d6cec, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ACC-1204: { state: passed, fingerprint: 5b6f9bfc5f82, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-ACC-1207: { state: passed, fingerprint: a5fdbaa970ac, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-ACC-1210: { state: passed, fingerprint: d6384cf3fd34, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-ACC-1213: { state: passed, fingerprint: a9c525ed64a4, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-ACC-1216: { state: passed, fingerprint: 6c54cdb42f59, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-ACC-1219: { state: passed, fingerprint: 42ffd76632c2, first: agreed, ids: [ 1219, 1220, 1221 ] }
  EE-ACC-1222: { state: passed, fingerprint: 4a2027e28052, first: agreed, ids: [ 1222 ] }
  EE-ACC-1223: { state: passed, fingerprint: 986aa1379eb7, first: agreed, ids: [ 1223 ] }
  EE-ACC-1224: { state: passed, fingerprint: 09d27ff785b7, first: agreed, ids: [ 1224 ], caught: "Second defensible choice: with phase voltage read as line to neutral, it is θ from the line current in either connection" }
  EE-ACC-1301: { state: passed, fingerprint: 5577f7904609, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-ACC-1304: { state: passed, fingerprint: fd477ae16fc0, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-ACC-1307: { state: passed, fingerprint: b16703d85a90, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-ACC-1310: { state: passed, fingerprint: b7b53b36598a, first: agreed, ids: [ 1310, 1311, 1312 ], caught: One wrong choice is an invented mistake and can exceed the line voltage }
  EE-ACC-1313: { state: passed, fingerprint: b35e0cd1332a, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-ACC-1316: { state: passed, fingerprint: dff72ef33680, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-ACC-1319: { state: passed, fingerprint: 51f04f6add51, first: agreed, ids: [ 1319, 1320, 1321 ] }
  EE-ACC-1325: { state: passed, fingerprint: 90486130aaa1, first: agreed, ids: [ 1325 ] }
  EE-ACC-1326: { state: passed, fingerprint: a1522262ca7f, first: agreed, ids: [ 1326 ] }
  EE-ACC-1327: { state: passed, fingerprint: 0173edc566ef, first: agreed, ids: [ 1327 ] }
  EE-ACC-1328: { state: passed, fingerprint: fe5440542277, first: agreed, ids: [ 1328 ] }
  EE-ACC-1401: { state: passed, fingerprint: f06e12e52562, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-ACC-1404: { state: passed, fingerprint: 302d9cd986eb, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-ACC-1407: { state: passed, fingerprint: 43b2169a2773, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-ACC-1410: { state: passed, fingerprint: 2375bfce82ee, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-ACC-1413: { state: passed, fingerprint: 14b249d6e26b, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-ACC-1416: { state: passed, fingerprint: 431c2b35d806, first: agreed, ids: [ 1416, 1417, 1418 ] }
  EE-ACC-1419: { state: passed, fingerprint: 6776660e3dce, first: agreed, ids: [ 1419, 1420, 1421 ] }
  EE-ACC-1422: { state: passed, fingerprint: 2f46e5c88cef, first: agreed, ids: [ 1422, 1423, 1424 ] }
  EE-ACC-1425: { state: passed, fingerprint: 67c236d4e4c8, first: agreed, ids: [ 1425 ] }
  EE-ACC-1426: { state: passed, fingerprint: 0625edc9ef53, first: agreed, ids: [ 1426 ] }
  EE-ACC-1427: { state: passed, fingerprint: e79ade871b73, first: agreed, ids: [ 1427 ], caught: The key stands out among three plainly false statements about capacitors }
