# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 913, 914, 915, 916 ]
problems:
  EE-EMG-0101: { state: passed, fingerprint: adde78448d5c, first: agreed, ids: [ 101, 102, 103 ] }
  EE-EMG-0104: { state: passed, fingerprint: be6f457e35d2, first: agreed, ids: [ 104, 105, 106 ] }
  EE-EMG-0107: { state: passed, fingerprint: 5dbc3250554d, first: agreed, ids: [ 107, 108, 109 ] }
  EE-EMG-0110: { state: passed, fingerprint: 9d7e75b293d5, first: agreed, ids: [ 110, 111, 112 ] }
  EE-EMG-0113: { state: passed, fingerprint: 8324ee2939cb, first: agreed, ids: [ 113, 114, 115 ] }
  EE-EMG-0116: { state: passed, fingerprint: 94c90b3449eb, first: agreed, ids: [ 116 ] }
  EE-EMG-0117: { state: passed, fingerprint: 2f27b1164736, first: agreed, ids: [ 117 ], caught: "The explanation states as general a rule for divergence and curl that holds only for straight, parallel field lines" }
  EE-EMG-0118: { state: passed, fingerprint: a9b7d627cf73, first: agreed, ids: [ 118 ] }
  EE-EMG-0119: { state: passed, fingerprint: 198cd89dfa0c, first: agreed, ids: [ 119 ] }
  EE-EMG-0201: { state: passed, fingerprint: 8325d15f65f0, first: agreed, ids: [ 201, 202, 203 ] }
  EE-EMG-0204: { state: passed, fingerprint: b195312d616b, first: agreed, ids: [ 204, 205, 206 ] }
  EE-EMG-0207: { state: passed, fingerprint: bef6227cd812, first: agreed, ids: [ 207, 208, 209 ] }
  EE-EMG-0210: { state: passed, fingerprint: b5b474023b05, first: agreed, ids: [ 210, 211, 212 ] }
  EE-EMG-0213: { state: passed, fingerprint: 8889ec9a25b5, first: agreed, ids: [ 213, 214, 215 ] }
  EE-EMG-0216: { state: passed, fingerprint: c3d6bb25dbc2, first: agreed, ids: [ 216, 217, 218 ] }
  EE-EMG-0219: { state: passed, fingerprint: 7a02a87d5875, first: agreed, ids: [ 219 ] }
  EE-EMG-0220: { state: passed, fingerprint: 9ed2c9e47752, first: agreed, ids: [ 220 ] }
  EE-EMG-0221: { state: passed, fingerprint: 4f41053541ae, first: agreed, ids: [ 221 ] }
  EE-EMG-0301: { state: passed, fingerprint: 8735416f248f, first: agreed, ids: [ 301, 302, 303 ] }
  EE-EMG-0304: { state: passed, fingerprint: 1f72ee592564, first: agreed, ids: [ 304, 305, 306 ] }
  EE-EMG-0307: { state: passed, fingerprint: 19de1f8f9be8, first: agreed, ids: [ 307, 308, 309 ] }
  EE-EMG-0310: { state: passed, fingerprint: 7a0aae7bbc2e, first: agreed, ids: [ 310, 311, 312 ] }
  EE-EMG-0313: { state: passed, fingerprint: 49b363e5f42e, first: agreed, ids: [ 313, 314, 315 ] }
  EE-EMG-0316: { state: passed, fingerprint: 7ec5ac00c3ff, first: agreed, ids: [ 316 ] }
  EE-EMG-0317: { state: passed, fingerprint: 50e4d64cd73c, first: agreed, ids: [ 317 ], caught: The key is the only infinite body among three labeled finite }
  EE-EMG-0318: { state: passed, fingerprint: eb84a81ee698, first: agreed, ids: [ 318 ] }
  EE-EMG-0401: { state: passed, fingerprint: 7324f7675cfe, first: agreed, ids: [ 401, 402, 403 ] }
  EE-EMG-0404: { state: passed, fingerprint: 9537fdfbf17e, first: agreed, ids: [ 404, 405, 406 ] }
  EE-EMG-0407: { state: passed, fingerprint: 574d569a12b4, first: agreed, ids: [ 407, 408, 409 ] }
  EE-EMG-0410: { state: passed, fingerprint: 97a855f06b5e, first: agreed, ids: [ 410, 411, 412 ] }
  EE-EMG-0413: { state: passed, fingerprint: 3cb6153648ee, first: agreed, ids: [ 413, 414, 415 ] }
  EE-EMG-0416: { state: passed, fingerprint: 31b01a8f7bb3, first: agreed, ids: [ 416, 417, 418 ] }
  EE-EMG-0419: { state: passed, fingerprint: e1c260cea664, first: agreed, ids: [ 419 ] }
  EE-EMG-0420: { state: passed, fingerprint: b737eebdb8cf, first: agreed, ids: [ 420 ] }
  EE-EMG-0421: { state: passed, fingerprint: 145ea52b9423, first: agreed, ids: [ 421 ] }
  EE-EMG-0501: { state: passed, fingerprint: efa865f40d44, first: agreed, ids: [ 501, 502, 503 ] }
  EE-EMG-0504: { state: passed, fingerprint: 4f2c8dedd6fe, first: agreed, ids: [ 504, 505, 506 ] }
  EE-EMG-0507: { state: passed, fingerprint: 7a1d3dae3139, first: agreed, ids: [ 507, 508, 509 ] }
  EE-EMG-0510: { state: passed, fingerprint: "556e35839514", first: agreed, ids: [ 510, 511, 512 ] }
  EE-EMG-0513: { state: passed, fingerprint: 932d4a597adb, first: agreed, ids: [ 513, 514, 515 ], caught: "One case has a fuel below 1 pS/m, where charge no longer decays by the ohmic exponential law" }
  EE-EMG-0516: { state: passed, fingerprint: cf8ce873b58a, first: agreed, ids: [ 516 ] }
  EE-EMG-0517: { state: passed, fingerprint: d14627060666, first: agreed, ids: [ 517 ], caught: A note calls any conductor at rest an equipotential; it is the charge that must be at rest }
  EE-EMG-0518: { state: passed, fingerprint: a814748b4e3d, first: agreed, ids: [ 518 ] }
  EE-EMG-0519: { state: passed, fingerprint: 150fa43c90e2, first: agreed, ids: [ 519 ] }
  EE-EMG-0520: { state: passed, fingerprint: eb2b4af7cfa0, first: agreed, ids: [ 520, 521, 522 ] }
  EE-EMG-0601: { state: passed, fingerprint: 85f55ee4efe2, first: agreed, ids: [ 601, 602, 603 ] }
  EE-EMG-0604: { state: passed, fingerprint: 3b7d74b39979, first: agreed, ids: [ 604, 605, 606 ] }
  EE-EMG-0607: { state: passed, fingerprint: ae082010a7ba, first: agreed, ids: [ 607, 608, 609 ] }
  EE-EMG-0610: { state: passed, fingerprint: 7fc01b77cb29, first: agreed, ids: [ 610, 611, 612 ] }
  EE-EMG-0613: { state: passed, fingerprint: 5ced36fac8b2, first: agreed, ids: [ 613, 614, 615 ] }
  EE-EMG-0616: { state: passed, fingerprint: dfc17adfac54, first: agreed, ids: [ 616, 617, 618 ] }
  EE-EMG-0619: { state: passed, fingerprint: 9436011de0ed, first: agreed, ids: [ 619 ] }
  EE-EMG-0620: { state: passed, fingerprint: 00c4e450b1b5, first: agreed, ids: [ 620 ] }
  EE-EMG-0621: { state: passed, fingerprint: be0b0b1dd48a, first: agreed, ids: [ 621 ] }
  EE-EMG-0622: { state: passed, fingerprint: 0bb43e879312, first: agreed, ids: [ 622, 623, 624 ] }
  EE-EMG-0701: { state: passed, fingerprint: 4be3ec983171, first: agreed, ids: [ 701, 702, 703 ] }
  EE-EMG-0704: { state: passed, fingerprint: 55ca22065e61, first: agreed, ids: [ 704, 705, 706 ] }
  EE-EMG-0707: { state: passed, fingerprint: 0f560c2c6ecc, first: agreed, ids: [ 707, 708, 709 ] }
  EE-EMG-0710: { state: passed, fingerprint: 5405b5a53fb8, first: agreed, ids: [ 710, 711, 712 ] }
  EE-EMG-0713: { state: passed, fingerprint: 770ba1f1a5b6, first: agreed, ids: [ 713, 714, 715 ] }
  EE-EMG-0716: { state: passed, fingerprint: ced39d5c62e0, first: agreed, ids: [ 716 ], caught: "A note says that grounding a shield does not affect the magnetic field, which is untrue when both ends are grounded" }
  EE-EMG-0717: { state: passed, fingerprint: ab37d6096a16, first: agreed, ids: [ 717 ] }
  EE-EMG-0718: { state: passed, fingerprint: 42a553845cc8, first: agreed, ids: [ 718 ] }
  EE-EMG-0801: { state: passed, fingerprint: 67439b54519f, first: agreed, ids: [ 801, 802, 803 ] }
  EE-EMG-0804: { state: passed, fingerprint: 4ed15c7ac638, first: agreed, ids: [ 804, 805, 806 ] }
  EE-EMG-0807: { state: passed, fingerprint: 51a53cc1c3ee, first: agreed, ids: [ 807, 808, 809 ] }
  EE-EMG-0810: { state: passed, fingerprint: fb9a189f443e, first: agreed, ids: [ 810, 811, 812 ] }
  EE-EMG-0813: { state: passed, fingerprint: c8db4460c5f5, first: agreed, ids: [ 813, 814, 815 ] }
  EE-EMG-0816: { state: passed, fingerprint: a7e90d404c22, first: agreed, ids: [ 816, 817, 818 ] }
  EE-EMG-0819: { state: passed, fingerprint: 4b0ae0cd0a92, first: agreed, ids: [ 819 ] }
  EE-EMG-0820: { state: passed, fingerprint: 328e39bd4196, first: agreed, ids: [ 820 ] }
  EE-EMG-0821: { state: passed, fingerprint: 5867a152f3d8, first: agreed, ids: [ 821 ] }
  EE-EMG-0901: { state: passed, fingerprint: 140f33a717ec, first: agreed, ids: [ 901, 902, 903 ] }
  EE-EMG-0904: { state: passed, fingerprint: b354a75d3cef, first: agreed, ids: [ 904, 905, 906 ] }
  EE-EMG-0907: { state: passed, fingerprint: a77bd50f4e99, first: agreed, ids: [ 907, 908, 909 ] }
  EE-EMG-0910: { state: passed, fingerprint: 6827ef78efb5, first: agreed, ids: [ 910, 911, 912 ] }
  EE-EMG-0913: { state: passed, fingerprint: 063f9bc3d368, first: agreed, ids: [ 913 ] }
  EE-EMG-0914: { state: passed, fingerprint: 0e9db9348401, first: agreed, ids: [ 914 ] }
  EE-EMG-0915: { state: passed, fingerprint: 479c2981e237, first: agreed, ids: [ 915 ] }
  EE-EMG-0916: { state: passed, fingerprint: 30806afb273a, first: agreed, ids: [ 916 ] }
  EE-EMG-0917: { state: passed, fingerprint: 11735e3fe994, first: agreed, ids: [ 917 ] }
  EE-EMG-1001: { state: passed, fingerprint: f888116beea7, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-EMG-1004: { state: passed, fingerprint: 9b4ef1ef8f91, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-EMG-1007: { state: passed, fingerprint: 4768b64ade7f, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-EMG-1010: { state: passed, fingerprint: 7b61195ee38e, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-EMG-1013: { state: passed, fingerprint: d66832f9ba29, first: agreed, ids: [ 1013, 1014, 1015 ], caught: The stem gives the overall size of the core without saying that it means the cross section }
  EE-EMG-1016: { state: passed, fingerprint: 60064ba1cefc, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-EMG-1019: { state: passed, fingerprint: 1a397fe824da, first: agreed, ids: [ 1019 ] }
  EE-EMG-1020: { state: passed, fingerprint: b15871ffd848, first: agreed, ids: [ 1020 ] }
  EE-EMG-1021: { state: passed, fingerprint: 45de8962ac5c, first: agreed, ids: [ 1021 ] }
  EE-EMG-1101: { state: passed, fingerprint: 325516fe03c3, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-EMG-1104: { state: passed, fingerprint: a472ddba3dbd, first: agreed, ids: [ 1104, 1105, 1106 ], caught: The stem reads as if the bar had two resistances }
  EE-EMG-1107: { state: passed, fingerprint: 792ce0810a41, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-EMG-1110: { state: passed, fingerprint: 3b8c5086a67e, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-EMG-1113: { state: passed, fingerprint: c3f5f4efa68e, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-EMG-1116: { state: passed, fingerprint: 51f76ce4a7e9, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-EMG-1119: { state: passed, fingerprint: fc6d208864a0, first: agreed, ids: [ 1119 ] }
  EE-EMG-1120: { state: passed, fingerprint: 02cb95f27184, first: agreed, ids: [ 1120 ] }
  EE-EMG-1121: { state: passed, fingerprint: 8ef9826f3b4a, first: agreed, ids: [ 1121 ] }
  EE-EMG-1201: { state: passed, fingerprint: 920e9c2b0dc6, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-EMG-1204: { state: passed, fingerprint: 926fcd738267, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-EMG-1207: { state: passed, fingerprint: 5996c44a521d, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-EMG-1210: { state: passed, fingerprint: 2822f105b5d0, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-EMG-1213: { state: passed, fingerprint: d8552197d863, first: agreed, ids: [ 1213, 1214, 1215 ], caught: One case reads "a 800-turn coil" }
  EE-EMG-1216: { state: passed, fingerprint: 2272e0432a57, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-EMG-1219: { state: passed, fingerprint: 8d90ee550d23, first: agreed, ids: [ 1219 ] }
  EE-EMG-1220: { state: passed, fingerprint: 5838d6d29bd0, first: agreed, ids: [ 1220 ] }
  EE-EMG-1221: { state: passed, fingerprint: 8354155d3002, first: agreed, ids: [ 1221 ] }
  EE-EMG-1301: { state: passed, fingerprint: cba147abdcc2, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-EMG-1304: { state: passed, fingerprint: 2723b8f11ab4, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-EMG-1307: { state: passed, fingerprint: 3323ab03ca51, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-EMG-1310: { state: passed, fingerprint: 17f43492a5ec, first: agreed, ids: [ 1310 ], caught: The key alone echoes the word charging in the stem }
  EE-EMG-1311: { state: passed, fingerprint: 8eaa398ec5de, first: agreed, ids: [ 1311 ] }
  EE-EMG-1312: { state: passed, fingerprint: 05dc3013296a, first: agreed, ids: [ 1312 ] }
  EE-EMG-1313: { state: passed, fingerprint: 9f6afec2f414, first: agreed, ids: [ 1313 ] }
  EE-EMG-1314: { state: passed, fingerprint: 6324681cde0e, first: agreed, ids: [ 1314 ] }
  EE-EMG-1315: { state: passed, fingerprint: 40378e22cd78, first: agreed, ids: [ 1315 ] }
  EE-EMG-1401: { state: passed, fingerprint: ae5121adb782, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-EMG-1404: { state: passed, fingerprint: 3de4a7aa1c79, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-EMG-1407: { state: passed, fingerprint: 8ec28a202288, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-EMG-1410: { state: passed, fingerprint: 1e9834230f8c, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-EMG-1413: { state: passed, fingerprint: fad81f6b5cd4, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-EMG-1416: { state: passed, fingerprint: 4476f816f40e, first: agreed, ids: [ 1416 ] }
  EE-EMG-1417: { state: passed, fingerprint: 379f86542b14, first: agreed, ids: [ 1417 ] }
  EE-EMG-1418: { state: passed, fingerprint: faced3647406, first: agreed, ids: [ 1418 ] }
  EE-EMG-1419: { state: passed, fingerprint: 6e24aae55b95, first: agreed, ids: [ 1419 ] }
  EE-EMG-1420: { state: passed, fingerprint: 193e2e4cbf5e, first: agreed, ids: [ 1420 ] }
