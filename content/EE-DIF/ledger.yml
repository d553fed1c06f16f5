# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 620 ]
problems:
  EE-DIF-0101: { state: passed, fingerprint: 0cf0c8932990, first: agreed, ids: [ 101, 102, 103 ] }
  EE-DIF-0104: { state: passed, fingerprint: 7a63ce036695, first: agreed, ids: [ 104, 105, 106 ] }
  EE-DIF-0107: { state: passed, fingerprint: 8ac1a8f2f478, first: agreed, ids: [ 107, 108, 109 ] }
  EE-DIF-0110: { state: passed, fingerprint: 5c6fa782a01d, first: agreed, ids: [ 110, 111, 112 ] }
  EE-DIF-0113: { state: passed, fingerprint: 3790bc0c07bc, first: agreed, ids: [ 113, 114, 115 ] }
  EE-DIF-0116: { state: passed, fingerprint: 04476c8b73b5, first: agreed, ids: [ 116, 117, 118 ] }
  EE-DIF-0119: { state: passed, fingerprint: 3a2022f4289b, first: agreed, ids: [ 119, 120, 121 ] }
  EE-DIF-0122: { state: passed, fingerprint: 99058b41893c, first: agreed, ids: [ 122 ] }
  EE-DIF-0123: { state: passed, fingerprint: 3e453bc21461, first: agreed, ids: [ 123 ] }
  EE-DIF-0124: { state: passed, fingerprint: 514f571ec49a, first: agreed, ids: [ 124 ] }
  EE-DIF-0125: { state: passed, fingerprint: c2e2b7a0da38, first: agreed, ids: [ 125 ] }
  EE-DIF-0201: { state: passed, fingerprint: 85eaf4254399, first: agreed, ids: [ 201, 202, 203 ] }
  EE-DIF-0204: { state: passed, fingerprint: b9058fb709e3, first: agreed, ids: [ 204, 205, 206 ] }
  EE-DIF-0207: { state: passed, fingerprint: 2dda25307cba, first: agreed, ids: [ 207, 208, 209 ] }
  EE-DIF-0210: { state: passed, fingerprint: 0fe9b3f95063, first: agreed, ids: [ 210 ] }
  EE-DIF-0211: { state: passed, fingerprint: e7cd05b8e932, first: agreed, ids: [ 211 ] }
  EE-DIF-0212: { state: passed, fingerprint: 46eb6763bb11, first: agreed, ids: [ 212 ] }
  EE-DIF-0213: { state: passed, fingerprint: eae017af74aa, first: agreed, ids: [ 213 ] }
  EE-DIF-0214: { state: passed, fingerprint: a10fd5d16b53, first: agreed, ids: [ 214 ] }
  EE-DIF-0215: { state: passed, fingerprint: 5c3a3309221c, first: agreed, ids: [ 215 ] }
  EE-DIF-0301: { state: passed, fingerprint: 528b4de2df27, first: agreed, ids: [ 301, 302, 303 ] }
  EE-DIF-0304: { state: passed, fingerprint: 43196fdb9d16, first: agreed, ids: [ 304, 305, 306 ] }
  EE-DIF-0307: { state: passed, fingerprint: 0cb7785abe14, first: agreed, ids: [ 307, 308, 309 ] }
  EE-DIF-0310: { state: passed, fingerprint: 863e4114c0e9, first: agreed, ids: [ 310, 311, 312 ] }
  EE-DIF-0313: { state: passed, fingerprint: af60c955d1e5, first: agreed, ids: [ 313, 314, 315 ] }
  EE-DIF-0316: { state: passed, fingerprint: 7672d18f21f8, first: agreed, ids: [ 316, 317, 318 ] }
  EE-DIF-0319: { state: passed, fingerprint: 9f45c8264ec5, first: agreed, ids: [ 319 ] }
  EE-DIF-0320: { state: passed, fingerprint: 415d952fb1e1, first: agreed, ids: [ 320 ] }
  EE-DIF-0321: { state: passed, fingerprint: 9f04bfedd0c0, first: agreed, ids: [ 321 ] }
  EE-DIF-0401: { state: passed, fingerprint: b6d1b297676d, first: agreed, ids: [ 401, 402, 403 ] }
  EE-DIF-0404: { state: passed, fingerprint: 77c19e1ec015, first: agreed, ids: [ 404, 405, 406 ] }
  EE-DIF-0407: { state: passed, fingerprint: 7a4fb4352a3a, first: agreed, ids: [ 407, 408, 409 ] }
  EE-DIF-0410: { state: passed, fingerprint: 1934e32f120e, first: agreed, ids: [ 410, 411, 412 ] }
  EE-DIF-0413: { state: passed, fingerprint: dc9041a5170a, first: agreed, ids: [ 413 ] }
  EE-DIF-0414: { state: passed, fingerprint: 1554b79bef7e, first: agreed, ids: [ 414 ] }
  EE-DIF-0415: { state: passed, fingerprint: 4be8daaa55d8, first: agreed, ids: [ 415 ] }
  EE-DIF-0416: { state: passed, fingerprint: 98cb917188ff, first: agreed, ids: [ 416 ] }
  EE-DIF-0417: { state: passed, fingerprint: "63388271e242", first: agreed, ids: [ 417 ] }
  EE-DIF-0418: { state: disputed, fingerprint: 5855911dfa72, first: agreed, ids: [], caught: "Padding: the same rule, u′/u, as 413 and 404, with nothing more to do." }
  EE-DIF-0419: { state: passed, fingerprint: 48f8fb8bfcc0, first: agreed, ids: [ 419 ] }
  EE-DIF-0420: { state: passed, fingerprint: 98f1276622c1, first: agreed, ids: [ 420 ] }
  EE-DIF-0501: { state: passed, fingerprint: 23ec61e81c72, first: agreed, ids: [ 501, 502, 503 ] }
  EE-DIF-0504: { state: passed, fingerprint: a8a8e34bd1e1, first: agreed, ids: [ 504, 505, 506 ] }
  EE-DIF-0507: { state: passed, fingerprint: aca6257f9f68, first: agreed, ids: [ 507, 508, 509 ] }
  EE-DIF-0510: { state: passed, fingerprint: 0ed6c092439d, first: agreed, ids: [ 510, 511, 512 ] }
  EE-DIF-0513: { state: passed, fingerprint: e0dcbbb762b1, first: agreed, ids: [ 513, 514, 515 ] }
  EE-DIF-0516: { state: passed, fingerprint: 6f8b0dd3306c, first: agreed, ids: [ 516 ] }
  EE-DIF-0517: { state: passed, fingerprint: 0c4e2f18c7d7, first: agreed, ids: [ 517 ] }
  EE-DIF-0518: { state: passed, fingerprint: 42fafa07c093, first: agreed, ids: [ 518 ] }
  EE-DIF-0519: { state: passed, fingerprint: 0071b4c7593b, first: agreed, ids: [ 519 ] }
  EE-DIF-0601: { state: passed, fingerprint: e120f598b060, first: agreed, ids: [ 601, 602, 603 ] }
  EE-DIF-0604: { state: passed, fingerprint: 2f3c345f19e4, first: agreed, ids: [ 604, 605, 606 ] }
  EE-DIF-0607: { state: passed, fingerprint: ce535028c5b6, first: agreed, ids: [ 607, 608, 609 ] }
  EE-DIF-0610: { state: passed, fingerprint: b1257d97507a, first: agreed, ids: [ 610, 611, 612 ] }
  EE-DIF-0613: { state: passed, fingerprint: 09ba5efea174, first: agreed, ids: [ 613, 614, 615 ] }
  EE-DIF-0616: { state: passed, fingerprint: 54854f04b460, first: agreed, ids: [ 616, 617, 618 ] }
  EE-DIF-0619: { state: passed, fingerprint: 1b92eb01e0b4, first: agreed, ids: [ 619 ] }
  EE-DIF-0620: { state: passed, fingerprint: 0aa37a6db489, first: agreed, ids: [ 620 ] }
  EE-DIF-0701: { state: passed, fingerprint: 042ff682bd13, first: agreed, ids: [ 701, 702, 703 ] }
  EE-DIF-0704: { state: passed, fingerprint: f6cd5195ac18, first: agreed, ids: [ 704, 705, 706 ] }
  EE-DIF-0707: { state: passed, fingerprint: f48f6bdf09e3, first: agreed, ids: [ 707, 708, 709 ] }
  EE-DIF-0710: { state: passed, fingerprint: 627518502d45, first: agreed, ids: [ 710, 711, 712 ] }
  EE-DIF-0713: { state: passed, fingerprint: 0f807b4fed57, first: agreed, ids: [ 713, 714, 715 ] }
  EE-DIF-0716: { state: passed, fingerprint: 9fa4140ab5db, first: agreed, ids: [ 716 ] }
  EE-DIF-0717: { state: passed, fingerprint: c0e12fe6da97, first: agreed, ids: [ 717 ], caught: "A note says that L'Hôpital's rule holds for every 0/0 or ∞/∞ form, but the ratio of derivatives must also have a limit." }
  EE-DIF-0718: { state: passed, fingerprint: e0feacc99e8a, first: agreed, ids: [ 718 ] }
  EE-DIF-0719: { state: passed, fingerprint: 27ceb500822f, first: agreed, ids: [ 719 ] }
  EE-DIF-0720: { state: passed, fingerprint: 9ebecf6dff52, first: agreed, ids: [ 720 ] }
  EE-DIF-0801: { state: passed, fingerprint: 4331969a5c5e, first: agreed, ids: [ 801, 802, 803 ] }
  EE-DIF-0804: { state: passed, fingerprint: 96ee6439ce79, first: agreed, ids: [ 804, 805, 806 ] }
  EE-DIF-0807: { state: passed, fingerprint: e26d24bf002d, first: agreed, ids: [ 807, 808, 809 ] }
  EE-DIF-0810: { state: passed, fingerprint: c43509fd9cd6, first: agreed, ids: [ 810, 811, 812 ] }
  EE-DIF-0813: { state: passed, fingerprint: f1ce5d94d603, first: agreed, ids: [ 813 ] }
  EE-DIF-0814: { state: passed, fingerprint: e9a865041dbf, first: agreed, ids: [ 814 ], caught: The key is the only cautious choice among three definite claims. }
  EE-DIF-0815: { state: passed, fingerprint: cda8913132cc, first: agreed, ids: [ 815 ] }
  EE-DIF-0816: { state: disputed, fingerprint: f2cdb214fb47, first: agreed, ids: [], caught: "Padding: reads the signs of the first and second derivatives, as 1010 does, with other nouns." }
  EE-DIF-0817: { state: passed, fingerprint: 767f127644f3, first: agreed, ids: [ 817 ] }
  EE-DIF-0818: { state: passed, fingerprint: de28ff8edefc, first: agreed, ids: [ 818 ] }
  EE-DIF-0819: { state: passed, fingerprint: e71956e8764e, first: agreed, ids: [ 819 ] }
  EE-DIF-0901: { state: passed, fingerprint: 7f5d7c1af143, first: agreed, ids: [ 901, 902, 903 ] }
  EE-DIF-0904: { state: passed, fingerprint: 7563bc2a373b, first: agreed, ids: [ 904, 905, 906 ] }
  EE-DIF-0907: { state: passed, fingerprint: db95bfb496b6, first: agreed, ids: [ 907, 908, 909 ] }
  EE-DIF-0910: { state: passed, fingerprint: eabffc27ed64, first: agreed, ids: [ 910, 911, 912 ] }
  EE-DIF-0913: { state: passed, fingerprint: 1e42dc5d4f70, first: agreed, ids: [ 913, 914, 915 ] }
  EE-DIF-0916: { state: passed, fingerprint: a6fe9b7bd53e, first: agreed, ids: [ 916, 917, 918 ] }
  EE-DIF-0919: { state: passed, fingerprint: d2f1883d16b6, first: agreed, ids: [ 919, 920, 921 ], caught: In case 920 a note has the student put the upper edge (5 m) below the lower edge (8 m). }
  EE-DIF-0922: { state: passed, fingerprint: b8ad708c031c, first: agreed, ids: [ 922, 923, 924 ] }
  EE-DIF-0925: { state: passed, fingerprint: be4f5081253c, first: agreed, ids: [ 925, 926, 927 ] }
  EE-DIF-0928: { state: passed, fingerprint: 667cc0e773fb, first: agreed, ids: [ 928, 929, 930 ] }
  EE-DIF-0931: { state: passed, fingerprint: 63d89c748f30, first: agreed, ids: [ 931, 932, 933 ] }
  EE-DIF-0934: { state: passed, fingerprint: f55f3e8f1e8a, first: agreed, ids: [ 934 ], caught: The key is the only choice that repeats "average cost" from the stem. }
  EE-DIF-0935: { state: passed, fingerprint: 2050a2bf431c, first: agreed, ids: [ 935 ] }
  EE-DIF-1001: { state: passed, fingerprint: 2d2c6e7c4bcd, first: agreed, ids: [ 1001, 1002, 1003 ], caught: "A slider starting at 45 to 63 m/s is unrealistic, and in the first case the third derivative also gives the key." }
  EE-DIF-1004: { state: passed, fingerprint: dbbc56136835, first: agreed, ids: [ 1004, 1005, 1006 ], caught: A trolley reaching 48 to 60 m/s within two seconds is unrealistic. }
  EE-DIF-1007: { state: passed, fingerprint: d7df15da3f4c, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-DIF-1010: { state: passed, fingerprint: 4e0571f85660, first: agreed, ids: [ 1010 ] }
  EE-DIF-1011: { state: passed, fingerprint: 532ab795e469, first: agreed, ids: [ 1011 ] }
  EE-DIF-1101: { state: passed, fingerprint: ec1c1895aa43, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-DIF-1104: { state: passed, fingerprint: 7fb11c09000a, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-DIF-1107: { state: passed, fingerprint: ff46a2ee0774, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-DIF-1110: { state: passed, fingerprint: 908213c43ead, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-DIF-1113: { state: passed, fingerprint: 3526cf66cf54, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-DIF-1116: { state: passed, fingerprint: 6bbadc9e57c4, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-DIF-1119: { state: passed, fingerprint: 2fa3ad7aa1cb, first: agreed, ids: [ 1119, 1120, 1121 ] }
  EE-DIF-1122: { state: passed, fingerprint: 7ddb4f685bfe, first: agreed, ids: [ 1122, 1123, 1124 ] }
  EE-DIF-1125: { state: passed, fingerprint: 04dbb1892682, first: agreed, ids: [ 1125 ] }
  EE-DIF-1201: { state: passed, fingerprint: b847e15d1d79, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-DIF-1204: { state: passed, fingerprint: 3885003689db, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-DIF-1207: { state: passed, fingerprint: 9426af772138, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-DIF-1210: { state: passed, fingerprint: e2a277b571b3, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-DIF-1213: { state: passed, fingerprint: 551a80b43a7f, first: agreed, ids: [ 1213 ] }
  EE-DIF-1301: { state: passed, fingerprint: 7b3192562f7e, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-DIF-1304: { state: passed, fingerprint: 4616d9a95027, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-DIF-1307: { state: passed, fingerprint: 71a339265060, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-DIF-1310: { state: passed, fingerprint: 57b5fcc80d47, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-DIF-1313: { state: passed, fingerprint: ca07e65e2dad, first: agreed, ids: [ 1313 ] }
  EE-DIF-1314: { state: passed, fingerprint: 40b2e517adc6, first: agreed, ids: [ 1314 ] }
  EE-DIF-1315: { state: passed, fingerprint: 0cd9667b5b44, first: agreed, ids: [ 1315 ] }
  EE-DIF-1401: { state: passed, fingerprint: 2bcb479ab4cb, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-DIF-1404: { state: passed, fingerprint: f8890d7c97ce, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-DIF-1407: { state: passed, fingerprint: 23b591468af6, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-DIF-1410: { state: passed, fingerprint: c33aaaa19f0a, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-DIF-1413: { state: passed, fingerprint: 5c8afcec1ee9, first: agreed, ids: [ 1413, 1414, 1415 ] }
  EE-DIF-1416: { state: passed, fingerprint: "095580902777", first: agreed, ids: [ 1416 ] }
  EE-DIF-1417: { state: passed, fingerprint: 3697e884004a, first: agreed, ids: [ 1417 ] }
  EE-DIF-1418: { state: passed, fingerprint: 1a2a6e64351a, first: agreed, ids: [ 1418 ] }
  EE-DIF-1419: { state: passed, fingerprint: 3d256fac0484, first: agreed, ids: [ 1419 ] }
