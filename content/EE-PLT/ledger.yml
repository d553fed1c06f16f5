# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-PLT-0101: { state: passed, fingerprint: 9d002f3044a8, first: agreed, ids: [ 101, 102, 103 ] }
  EE-PLT-0104: { state: passed, fingerprint: be5b8349435a, first: agreed, ids: [ 104, 105, 106 ] }
  EE-PLT-0107: { state: passed, fingerprint: 65279a153be8, first: agreed, ids: [ 107, 108, 109 ] }
  EE-PLT-0110: { state: passed, fingerprint: d9456f20877f, first: agreed, ids: [ 110, 111, 112 ] }
  EE-PLT-0113: { state: passed, fingerprint: d01be6b010dd, first: agreed, ids: [ 113, 114, 115 ] }
  EE-PLT-0116: { state: passed, fingerprint: 9a4023b3c863, first: agreed, ids: [ 116 ] }
  EE-PLT-0117: { state: passed, fingerprint: a59c79e1cfcf, first: agreed, ids: [ 117 ] }
  EE-PLT-0118: { state: passed, fingerprint: a9316d55ae28, first: agreed, ids: [ 118 ] }
  EE-PLT-0201: { state: passed, fingerprint: c8a979c6cc50, first: agreed, ids: [ 201, 202, 203 ] }
  EE-PLT-0204: { state: passed, fingerprint: 509d38ba6a53, first: agreed, ids: [ 204, 205, 206 ] }
  EE-PLT-0207: { state: passed, fingerprint: 02713e334b57, first: agreed, ids: [ 207, 208, 209 ] }
  EE-PLT-0210: { state: passed, fingerprint: 22d2718da733, first: agreed, ids: [ 210, 211, 212 ] }
  EE-PLT-0213: { state: passed, fingerprint: 63a544084e66, first: agreed, ids: [ 213, 214, 215 ] }
  EE-PLT-0216: { state: passed, fingerprint: 53b9de6bfe9c, first: agreed, ids: [ 216, 217, 218 ] }
  EE-PLT-0219: { state: passed, fingerprint: 042ec3b5838f, first: agreed, ids: [ 219 ] }
  EE-PLT-0220: { state: passed, fingerprint: 78816bfa2499, first: agreed, ids: [ 220 ] }
  EE-PLT-0221: { state: passed, fingerprint: 7202c5dc207a, first: agreed, ids: [ 221 ] }
  EE-PLT-0301: { state: passed, fingerprint: 74cc5a038dae, first: agreed, ids: [ 301, 302, 303 ] }
  EE-PLT-0304: { state: passed, fingerprint: c862feb3e1b2, first: agreed, ids: [ 304, 305, 306 ] }
  EE-PLT-0307: { state: passed, fingerprint: 54d39ce07ebb, first: agreed, ids: [ 307, 308, 309 ] }
  EE-PLT-0310: { state: passed, fingerprint: bf636faf1f0c, first: agreed, ids: [ 310, 311, 312 ] }
  EE-PLT-0313: { state: passed, fingerprint: 1df626b09994, first: agreed, ids: [ 313 ] }
  EE-PLT-0314: { state: passed, fingerprint: ed6defb69d90, first: agreed, ids: [ 314 ] }
  EE-PLT-0315: { state: passed, fingerprint: b8bdec1dc977, first: agreed, ids: [ 315 ] }
  EE-PLT-0316: { state: passed, fingerprint: 8d9ce074f2c7, first: agreed, ids: [ 316 ] }
  EE-PLT-0317: { state: passed, fingerprint: 8318327e88e8, first: agreed, ids: [ 317 ] }
  EE-PLT-0318: { state: passed, fingerprint: 2528bcfbb12c, first: agreed, ids: [ 318 ] }
  EE-PLT-0401: { state: passed, fingerprint: e1dfa8ff8bf6, first: agreed, ids: [ 401, 402, 403 ] }
  EE-PLT-0404: { state: passed, fingerprint: 77dded58b78f, first: agreed, ids: [ 404, 405, 406 ] }
  EE-PLT-0407: { state: passed, fingerprint: ad4eda38e66f, first: agreed, ids: [ 407, 408, 409 ], caught: one case reads "a 8-pole" }
  EE-PLT-0410: { state: passed, fingerprint: 6f6c7085689d, first: agreed, ids: [ 410, 411, 412 ] }
  EE-PLT-0413: { state: passed, fingerprint: 3f39632f999f, first: agreed, ids: [ 413 ] }
  EE-PLT-0414: { state: passed, fingerprint: 0a9fa1080e02, first: agreed, ids: [ 414 ] }
  EE-PLT-0415: { state: passed, fingerprint: 09eea079b21d, first: agreed, ids: [ 415 ] }
  EE-PLT-0416: { state: passed, fingerprint: b942ba670690, first: agreed, ids: [ 416 ] }
  EE-PLT-0501: { state: passed, fingerprint: acd7212d47b8, first: agreed, ids: [ 501, 502, 503 ] }
  EE-PLT-0504: { state: passed, fingerprint: 8a0edecdfdbf, first: agreed, ids: [ 504, 505, 506 ] }
  EE-PLT-0507: { state: passed, fingerprint: e98b20f03d71, first: agreed, ids: [ 507, 508, 509 ] }
  EE-PLT-0510: { state: passed, fingerprint: 389a889ebebe, first: agreed, ids: [ 510, 511, 512 ] }
  EE-PLT-0513: { state: passed, fingerprint: 543a508a0cce, first: agreed, ids: [ 513, 514, 515 ] }
  EE-PLT-0516: { state: passed, fingerprint: aa8129e58e17, first: agreed, ids: [ 516 ] }
  EE-PLT-0517: { state: passed, fingerprint: 473cef389f5b, first: agreed, ids: [ 517 ] }
  EE-PLT-0518: { state: passed, fingerprint: b874949ab21e, first: agreed, ids: [ 518 ] }
  EE-PLT-0519: { state: passed, fingerprint: e0576cf356e7, first: agreed, ids: [ 519 ], caught: a note says that water hammer is what checks the speed }
  EE-PLT-0520: { state: passed, fingerprint: 87b2cf160501, first: agreed, ids: [ 520 ] }
  EE-PLT-0601: { state: passed, fingerprint: 5e80eaed98af, first: agreed, ids: [ 601, 602, 603 ] }
  EE-PLT-0604: { state: passed, fingerprint: dfef1e294478, first: agreed, ids: [ 604, 605, 606 ] }
  EE-PLT-0607: { state: passed, fingerprint: c962391af9dc, first: agreed, ids: [ 607, 608, 609 ] }
  EE-PLT-0610: { state: passed, fingerprint: 90c517a29025, first: agreed, ids: [ 610 ] }
  EE-PLT-0611: { state: passed, fingerprint: 18e451c4fc2f, first: agreed, ids: [ 611 ], caught: "decay heat falls quickly at first, not slowly from 6% to 7%; one wrong choice contradicts the stem" }
  EE-PLT-0612: { state: passed, fingerprint: f77e696e14ff, first: agreed, ids: [ 612 ] }
  EE-PLT-0613: { state: passed, fingerprint: a474d82a097e, first: agreed, ids: [ 613 ] }
  EE-PLT-0614: { state: passed, fingerprint: 6bd422734d43, first: agreed, ids: [ 614 ] }
  EE-PLT-0615: { state: passed, fingerprint: cc40de4adfed, first: agreed, ids: [ 615 ] }
  EE-PLT-0701: { state: passed, fingerprint: f66da81a5aa9, first: agreed, ids: [ 701, 702, 703 ] }
  EE-PLT-0704: { state: passed, fingerprint: c3920342192f, first: agreed, ids: [ 704, 705, 706 ] }
  EE-PLT-0707: { state: passed, fingerprint: fbce2c6cdefd, first: agreed, ids: [ 707, 708, 709 ] }
  EE-PLT-0710: { state: passed, fingerprint: bdf8be7df470, first: agreed, ids: [ 710, 711, 712 ] }
  EE-PLT-0713: { state: passed, fingerprint: 9608606a2df6, first: agreed, ids: [ 713, 714, 715 ] }
  EE-PLT-0716: { state: passed, fingerprint: 43185eb7ca1e, first: agreed, ids: [ 716, 717, 718 ] }
  EE-PLT-0719: { state: passed, fingerprint: 0024c6b1257a, first: agreed, ids: [ 719 ], caught: the name "bypass diode" in the stem gives the key away }
  EE-PLT-0720: { state: passed, fingerprint: bab9ff64b6bd, first: agreed, ids: [ 720 ] }
  EE-PLT-0721: { state: passed, fingerprint: 7cd4eb4c214e, first: agreed, ids: [ 721 ] }
  EE-PLT-0722: { state: passed, fingerprint: 7e0e16c8b010, first: agreed, ids: [ 722 ] }
  EE-PLT-0801: { state: passed, fingerprint: b07e792d13fd, first: agreed, ids: [ 801, 802, 803 ] }
  EE-PLT-0804: { state: passed, fingerprint: 6d9e6221909f, first: agreed, ids: [ 804, 805, 806 ] }
  EE-PLT-0807: { state: passed, fingerprint: 415a3159c67f, first: agreed, ids: [ 807, 808, 809 ] }
  EE-PLT-0810: { state: passed, fingerprint: 0b2cf382d214, first: agreed, ids: [ 810, 811, 812 ] }
  EE-PLT-0813: { state: passed, fingerprint: 53289be52d17, first: agreed, ids: [ 813 ], caught: "three strawmen, and the key is the only qualified choice" }
  EE-PLT-0814: { state: passed, fingerprint: 520db9fab29f, first: agreed, ids: [ 814 ] }
  EE-PLT-0815: { state: passed, fingerprint: 9a7f7fffec29, first: agreed, ids: [ 815 ], caught: "the key is the only choice that mentions the auxiliaries of the stem, beside two strawmen" }
  EE-PLT-0816: { state: passed, fingerprint: 2a1c7c6f91f3, first: agreed, ids: [ 816 ] }
  EE-PLT-0901: { state: passed, fingerprint: 1a6014a1c145, first: agreed, ids: [ 901, 902, 903 ] }
  EE-PLT-0904: { state: passed, fingerprint: 81b782d1ac2e, first: agreed, ids: [ 904, 905, 906 ] }
  EE-PLT-0907: { state: passed, fingerprint: 06ed12fc40b2, first: agreed, ids: [ 907, 908, 909 ] }
  EE-PLT-0910: { state: passed, fingerprint: f302440e4173, first: agreed, ids: [ 910 ] }
  EE-PLT-0911: { state: passed, fingerprint: 2db59594dbe6, first: agreed, ids: [ 911 ] }
  EE-PLT-0912: { state: passed, fingerprint: f86919798826, first: agreed, ids: [ 912 ] }
  EE-PLT-0913: { state: passed, fingerprint: 17e3f5094454, first: agreed, ids: [ 913 ], caught: "a smaller motor-starting dip can be defended, since an open tie shields the other section" }
  EE-PLT-0914: { state: passed, fingerprint: a55351b11394, first: agreed, ids: [ 914 ] }
  EE-PLT-0915: { state: passed, fingerprint: 73fee172e525, first: agreed, ids: [ 915 ] }
  EE-PLT-1001: { state: passed, fingerprint: 9effac06145b, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-PLT-1004: { state: passed, fingerprint: 138016a7e8d8, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-PLT-1007: { state: passed, fingerprint: 836b7abb9013, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-PLT-1010: { state: passed, fingerprint: 103d4dbf5d3c, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-PLT-1013: { state: passed, fingerprint: 278eb206bfdc, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-PLT-1016: { state: passed, fingerprint: e1b81072258d, first: agreed, ids: [ 1016 ] }
  EE-PLT-1017: { state: passed, fingerprint: ddb881742855, first: agreed, ids: [ 1017 ] }
  EE-PLT-1018: { state: passed, fingerprint: 5d92f69585cc, first: agreed, ids: [ 1018 ] }
  EE-PLT-1019: { state: passed, fingerprint: 3e27a3173292, first: agreed, ids: [ 1019 ] }
  EE-PLT-1020: { state: passed, fingerprint: 6561c0c64e4b, first: agreed, ids: [ 1020 ] }
  EE-PLT-1101: { state: passed, fingerprint: dd9fb8d8142d, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-PLT-1104: { state: passed, fingerprint: c1ce961c1d8a, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-PLT-1107: { state: passed, fingerprint: f835ea7c8662, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-PLT-1110: { state: passed, fingerprint: 08b2826a850f, first: agreed, ids: [ 1110 ] }
  EE-PLT-1111: { state: passed, fingerprint: 384f25b8e1f2, first: agreed, ids: [ 1111 ], caught: "the cable is repaired after switching alone, with no lockout, voltage test or grounding" }
  EE-PLT-1112: { state: passed, fingerprint: f7594e660210, first: agreed, ids: [ 1112 ], caught: the key is the only round fraction among percentages }
  EE-PLT-1113: { state: passed, fingerprint: f4ae5683e022, first: agreed, ids: [ 1113 ], caught: "the stem does not put the cutouts at the source end of the cable, which the explanation needs" }
  EE-PLT-1201: { state: passed, fingerprint: e7ed80f9a952, first: agreed, ids: [ 1201, 1202, 1203 ], caught: the loop resistance line hides the conversion from ohms per kilometer to ohms per meter }
  EE-PLT-1204: { state: passed, fingerprint: 1ec00ac31a1e, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-PLT-1207: { state: passed, fingerprint: 1faab3f17bbb, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-PLT-1210: { state: passed, fingerprint: c4e93bd82afc, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-PLT-1213: { state: passed, fingerprint: 6b5089d59541, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-PLT-1216: { state: passed, fingerprint: 3896c3f8ce48, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-PLT-1219: { state: passed, fingerprint: d52521776c24, first: agreed, ids: [ 1219 ] }
  EE-PLT-1301: { state: passed, fingerprint: 94037f76f8dd, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-PLT-1304: { state: passed, fingerprint: 3d13adfe841c, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-PLT-1307: { state: passed, fingerprint: 8cdd801060fe, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-PLT-1310: { state: passed, fingerprint: fb2a01e4af7f, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-PLT-1313: { state: passed, fingerprint: 6dd48e5d6ccb, first: agreed, ids: [ 1313 ] }
  EE-PLT-1314: { state: passed, fingerprint: 67edd556a49f, first: agreed, ids: [ 1314 ] }
  EE-PLT-1315: { state: passed, fingerprint: ef9b52005962, first: agreed, ids: [ 1315 ] }
  EE-PLT-1401: { state: passed, fingerprint: d27ef85b7fd1, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-PLT-1404: { state: passed, fingerprint: "653227175634", first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-PLT-1407: { state: passed, fingerprint: c975d9dded3a, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-PLT-1410: { state: passed, fingerprint: 38dff4b05195, first: agreed, ids: [ 1410 ] }
  EE-PLT-1411: { state: passed, fingerprint: fb87dac37617, first: agreed, ids: [ 1411 ] }
  EE-PLT-1412: { state: passed, fingerprint: b95191302e88, first: agreed, ids: [ 1412 ] }
