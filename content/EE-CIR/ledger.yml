# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 219, 220, 221, 519, 520, 521 ]
problems:
  EE-CIR-0101: { state: passed, fingerprint: 96698b3019c6, first: agreed, ids: [ 101, 102, 103 ] }
  EE-CIR-0104: { state: passed, fingerprint: 75701bae9d79, first: agreed, ids: [ 104, 105, 106 ] }
  EE-CIR-0107: { state: passed, fingerprint: 8468ab369c1b, first: agreed, ids: [ 107, 108, 109 ] }
  EE-CIR-0110: { state: passed, fingerprint: 24178ca4f458, first: agreed, ids: [ 110, 111, 112 ] }
  EE-CIR-0113: { state: passed, fingerprint: d29fdf5858e4, first: agreed, ids: [ 113, 114, 115 ] }
  EE-CIR-0116: { state: passed, fingerprint: 3337359ccf62, first: agreed, ids: [ 116, 117, 118 ] }
  EE-CIR-0119: { state: passed, fingerprint: f570918bd542, first: agreed, ids: [ 119, 120, 121 ] }
  EE-CIR-0122: { state: passed, fingerprint: 226146e35fb1, first: agreed, ids: [ 122 ] }
  EE-CIR-0123: { state: passed, fingerprint: fdf2725f34cf, first: agreed, ids: [ 123 ] }
  EE-CIR-0124: { state: passed, fingerprint: a13ae89ab47e, first: agreed, ids: [ 124 ] }
  EE-CIR-0201: { state: passed, fingerprint: e2e85002a601, first: agreed, ids: [ 201, 202, 203 ] }
  EE-CIR-0204: { state: passed, fingerprint: 6fb8cb2bbc4c, first: agreed, ids: [ 204, 205, 206 ] }
  EE-CIR-0207: { state: passed, fingerprint: 0e066e44db31, first: agreed, ids: [ 207, 208, 209 ] }
  EE-CIR-0210: { state: passed, fingerprint: e907b40d578e, first: agreed, ids: [ 210, 211, 212 ] }
  EE-CIR-0213: { state: passed, fingerprint: 83c8b151180d, first: agreed, ids: [ 213, 214, 215 ] }
  EE-CIR-0216: { state: passed, fingerprint: 306b2a0a0dd2, first: agreed, ids: [ 216, 217, 218 ] }
  EE-CIR-0219: { state: passed, fingerprint: 4af33d2541f8, first: agreed, ids: [ 219, 220, 221 ] }
  EE-CIR-0222: { state: passed, fingerprint: 4a61c0386945, first: agreed, ids: [ 222, 223, 224 ] }
  EE-CIR-0225: { state: passed, fingerprint: 0a470f327aa8, first: agreed, ids: [ 225, 226, 227 ], caught: in one case the key is the only round number }
  EE-CIR-0228: { state: passed, fingerprint: 03dff0d2e9fe, first: agreed, ids: [ 228 ] }
  EE-CIR-0229: { state: passed, fingerprint: 0d7424ec9e07, first: agreed, ids: [ 229 ] }
  EE-CIR-0230: { state: passed, fingerprint: 3af59d50091b, first: agreed, ids: [ 230 ] }
  EE-CIR-0301: { state: passed, fingerprint: 9977b0f471ae, first: agreed, ids: [ 301, 302, 303 ] }
  EE-CIR-0304: { state: passed, fingerprint: d45093539e60, first: agreed, ids: [ 304, 305, 306 ] }
  EE-CIR-0307: { state: passed, fingerprint: 0c27030a06cd, first: agreed, ids: [ 307, 308, 309 ] }
  EE-CIR-0310: { state: passed, fingerprint: fff1f5d1b226, first: agreed, ids: [ 310, 311, 312 ] }
  EE-CIR-0313: { state: passed, fingerprint: bfc23e7294b5, first: agreed, ids: [ 313, 314, 315 ], caught: in one case the key is the only round number }
  EE-CIR-0316: { state: passed, fingerprint: e23430c4bbf3, first: agreed, ids: [ 316, 317, 318 ] }
  EE-CIR-0319: { state: passed, fingerprint: 22b9823cfeb0, first: agreed, ids: [ 319, 320, 321 ] }
  EE-CIR-0322: { state: passed, fingerprint: 31f906b763e1, first: agreed, ids: [ 322, 323, 324 ] }
  EE-CIR-0325: { state: passed, fingerprint: 0f01ebbdaa76, first: agreed, ids: [ 325 ] }
  EE-CIR-0326: { state: passed, fingerprint: 453e4b6065e7, first: agreed, ids: [ 326 ] }
  EE-CIR-0327: { state: passed, fingerprint: 607a6ec47f14, first: agreed, ids: [ 327 ] }
  EE-CIR-0401: { state: passed, fingerprint: 1b854064582e, first: agreed, ids: [ 401, 402, 403 ] }
  EE-CIR-0404: { state: passed, fingerprint: 816c1a0f876f, first: agreed, ids: [ 404, 405, 406 ] }
  EE-CIR-0407: { state: passed, fingerprint: 3ca02b09dc7f, first: agreed, ids: [ 407, 408, 409 ] }
  EE-CIR-0410: { state: passed, fingerprint: eb21ad1901db, first: agreed, ids: [ 410, 411, 412 ] }
  EE-CIR-0413: { state: passed, fingerprint: 4128ce8f3773, first: agreed, ids: [ 413, 414, 415 ], caught: in one case the key is the only round number }
  EE-CIR-0416: { state: passed, fingerprint: 0ce813491149, first: agreed, ids: [ 416, 417, 418 ] }
  EE-CIR-0419: { state: passed, fingerprint: 40ba761dc267, first: agreed, ids: [ 419, 420, 421 ] }
  EE-CIR-0422: { state: passed, fingerprint: 093bfa8a6bab, first: agreed, ids: [ 422 ] }
  EE-CIR-0423: { state: passed, fingerprint: 2335b1bf1205, first: agreed, ids: [ 423 ] }
  EE-CIR-0424: { state: passed, fingerprint: b9374923cc79, first: agreed, ids: [ 424 ] }
  EE-CIR-0501: { state: passed, fingerprint: 9fa0baccf89b, first: agreed, ids: [ 501, 502, 503 ] }
  EE-CIR-0504: { state: passed, fingerprint: 297248b83d75, first: agreed, ids: [ 504, 505, 506 ] }
  EE-CIR-0507: { state: passed, fingerprint: 894507808eec, first: agreed, ids: [ 507, 508, 509 ] }
  EE-CIR-0510: { state: passed, fingerprint: e9b2a1416c81, first: agreed, ids: [ 510, 511, 512 ] }
  EE-CIR-0513: { state: passed, fingerprint: be12c5196f5d, first: agreed, ids: [ 513, 514, 515 ] }
  EE-CIR-0516: { state: passed, fingerprint: e759eda075ea, first: agreed, ids: [ 516, 517, 518 ] }
  EE-CIR-0519: { state: passed, fingerprint: 9a3d2317549d, first: agreed, ids: [ 519, 520, 521 ] }
  EE-CIR-0522: { state: passed, fingerprint: 0bb12e43ac06, first: agreed, ids: [ 522, 523, 524 ] }
  EE-CIR-0525: { state: passed, fingerprint: 670dbde9c8f8, first: agreed, ids: [ 525 ] }
  EE-CIR-0526: { state: passed, fingerprint: 0a17d57fc002, first: agreed, ids: [ 526 ] }
  EE-CIR-0527: { state: passed, fingerprint: e9acbf80c622, first: agreed, ids: [ 527 ] }
  EE-CIR-0528: { state: passed, fingerprint: 34412a7cff46, first: agreed, ids: [ 528 ] }
  EE-CIR-0601: { state: passed, fingerprint: 948b9ec0b165, first: agreed, ids: [ 601, 602, 603 ] }
  EE-CIR-0604: { state: passed, fingerprint: d5410fe374df, first: agreed, ids: [ 604, 605, 606 ] }
  EE-CIR-0607: { state: passed, fingerprint: c6a65dc1b5cd, first: agreed, ids: [ 607, 608, 609 ] }
  EE-CIR-0610: { state: passed, fingerprint: f47ec384b1cb, first: agreed, ids: [ 610, 611, 612 ] }
  EE-CIR-0613: { state: passed, fingerprint: 8cce22c01105, first: agreed, ids: [ 613, 614, 615 ] }
  EE-CIR-0616: { state: passed, fingerprint: d758ac05c190, first: agreed, ids: [ 616, 617, 618 ] }
  EE-CIR-0619: { state: passed, fingerprint: 024e338fd230, first: agreed, ids: [ 619, 620, 621 ] }
  EE-CIR-0622: { state: passed, fingerprint: 35abf8df4b4c, first: agreed, ids: [ 622, 623, 624 ], caught: one case reads "a 8 Ω resistor" }
  EE-CIR-0625: { state: passed, fingerprint: f01b70ba9f67, first: agreed, ids: [ 625 ] }
  EE-CIR-0626: { state: passed, fingerprint: 8e5a9b048208, first: agreed, ids: [ 626 ] }
  EE-CIR-0627: { state: passed, fingerprint: 0a7edc5e8302, first: agreed, ids: [ 627 ] }
  EE-CIR-0701: { state: passed, fingerprint: 839b1d36e192, first: agreed, ids: [ 701, 702, 703 ], caught: "in two cases the current splits equally, so an inverted divider still gives the key" }
  EE-CIR-0704: { state: passed, fingerprint: 7d64583f07bf, first: agreed, ids: [ 704, 705, 706 ], caught: one case reads "A 8 Ω resistor" }
  EE-CIR-0707: { state: passed, fingerprint: 19a600ddbdcb, first: agreed, ids: [ 707, 708, 709 ] }
  EE-CIR-0710: { state: passed, fingerprint: 44bf9de4dfb3, first: agreed, ids: [ 710, 711, 712 ] }
  EE-CIR-0713: { state: passed, fingerprint: 0c8cea3301a3, first: agreed, ids: [ 713, 714, 715 ], caught: "the explanation calls E/R the branch currents, but they are short-circuit currents" }
  EE-CIR-0716: { state: passed, fingerprint: d51733ee92d7, first: agreed, ids: [ 716, 717, 718 ], caught: the note about the whole voltage across the resistor does not produce its number }
  EE-CIR-0719: { state: passed, fingerprint: 40558bbbee78, first: agreed, ids: [ 719, 720, 721 ], caught: one case reads "A 8 Ω branch" }
  EE-CIR-0722: { state: passed, fingerprint: 6aa8c4ba373b, first: agreed, ids: [ 722 ] }
  EE-CIR-0723: { state: passed, fingerprint: e23422bd0d65, first: agreed, ids: [ 723 ] }
  EE-CIR-0724: { state: passed, fingerprint: 5e6b942fc8b2, first: agreed, ids: [ 724 ] }
  EE-CIR-0725: { state: passed, fingerprint: 6c896a9e0b4b, first: agreed, ids: [ 725 ] }
  EE-CIR-0801: { state: passed, fingerprint: c9cab7d71d51, first: agreed, ids: [ 801, 802, 803 ] }
  EE-CIR-0804: { state: passed, fingerprint: 47a2aa3b93eb, first: agreed, ids: [ 804, 805, 806 ] }
  EE-CIR-0807: { state: passed, fingerprint: 5893bdbd4046, first: agreed, ids: [ 807, 808, 809 ] }
  EE-CIR-0810: { state: passed, fingerprint: 31f2d7e21d35, first: agreed, ids: [ 810, 811, 812 ], caught: 'the second current is always twice the first, so skipping their difference gives the key; one case reads "a 8 Ω load"' }
  EE-CIR-0813: { state: passed, fingerprint: 722436de6815, first: agreed, ids: [ 813, 814, 815 ] }
  EE-CIR-0816: { state: passed, fingerprint: 9ceeb5c7db2a, first: agreed, ids: [ 816, 817, 818 ] }
  EE-CIR-0819: { state: passed, fingerprint: af8c9bffcaf2, first: agreed, ids: [ 819, 820, 821 ] }
  EE-CIR-0822: { state: passed, fingerprint: 29ac9519d638, first: agreed, ids: [ 822, 823, 824 ] }
  EE-CIR-0825: { state: passed, fingerprint: 1487654e86db, first: agreed, ids: [ 825 ] }
  EE-CIR-0826: { state: passed, fingerprint: c0724b6b5b94, first: agreed, ids: [ 826 ] }
  EE-CIR-0827: { state: passed, fingerprint: bbff54ec7573, first: agreed, ids: [ 827 ] }
  EE-CIR-0828: { state: passed, fingerprint: 0ff8a849486e, first: agreed, ids: [ 828 ] }
  EE-CIR-0901: { state: passed, fingerprint: 3e855dd66518, first: agreed, ids: [ 901, 902, 903 ] }
  EE-CIR-0904: { state: passed, fingerprint: 52457fc3da75, first: agreed, ids: [ 904, 905, 906 ] }
  EE-CIR-0907: { state: passed, fingerprint: 55524f6b3ec9, first: agreed, ids: [ 907, 908, 909 ] }
  EE-CIR-0910: { state: passed, fingerprint: e9ac92fff473, first: agreed, ids: [ 910, 911, 912 ] }
  EE-CIR-0913: { state: passed, fingerprint: 3065cd73df87, first: agreed, ids: [ 913, 914, 915 ] }
  EE-CIR-0916: { state: passed, fingerprint: 46fe9ab60c13, first: agreed, ids: [ 916, 917, 918 ] }
  EE-CIR-0919: { state: passed, fingerprint: f4b064ffa582, first: agreed, ids: [ 919, 920, 921 ] }
  EE-CIR-0922: { state: passed, fingerprint: 64ff74f7c262, first: agreed, ids: [ 922, 923, 924 ] }
  EE-CIR-0925: { state: passed, fingerprint: 4a34e793b8ee, first: agreed, ids: [ 925, 926, 927 ], caught: asks for the greatest current and the key is always the greatest choice }
  EE-CIR-0928: { state: passed, fingerprint: bf4564e57cb8, first: agreed, ids: [ 928 ] }
  EE-CIR-0929: { state: passed, fingerprint: a6f93ac3ae1b, first: agreed, ids: [ 929 ] }
  EE-CIR-0930: { state: passed, fingerprint: 9a356f8e6e67, first: agreed, ids: [ 930 ] }
  EE-CIR-0931: { state: passed, fingerprint: 98f38e4df2c4, first: agreed, ids: [ 931 ] }
  EE-CIR-1001: { state: passed, fingerprint: 9e25e4ae4081, first: agreed, ids: [ 1001, 1002, 1003 ], caught: dividing the charge by the sum of all three capacitances is an invented mistake }
  EE-CIR-1004: { state: passed, fingerprint: c0734a933938, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-CIR-1007: { state: passed, fingerprint: f15ccedc156b, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-CIR-1010: { state: passed, fingerprint: bca51b3e79c0, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-CIR-1013: { state: passed, fingerprint: 4f23aa9e1bef, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-CIR-1016: { state: passed, fingerprint: d1fa8676e78f, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-CIR-1019: { state: passed, fingerprint: 6b759a1ed194, first: agreed, ids: [ 1019, 1020, 1021 ] }
  EE-CIR-1022: { state: passed, fingerprint: c30cd2fa6404, first: agreed, ids: [ 1022 ] }
  EE-CIR-1023: { state: passed, fingerprint: 786ee7f620d0, first: agreed, ids: [ 1023 ] }
  EE-CIR-1024: { state: passed, fingerprint: ea303e9b2827, first: agreed, ids: [ 1024 ] }
  EE-CIR-1101: { state: passed, fingerprint: bd9c7d2e63ad, first: agreed, ids: [ 1101, 1102, 1103, 1104 ] }
  EE-CIR-1105: { state: passed, fingerprint: 802e3dfdb4fb, first: agreed, ids: [ 1105, 1106, 1107 ] }
  EE-CIR-1108: { state: passed, fingerprint: 97ba1742d127, first: agreed, ids: [ 1108, 1109, 1110 ], caught: "in two cases the wrong formula τ ln(V1/V0), which ignores the supply, gives the key" }
  EE-CIR-1111: { state: passed, fingerprint: d1e71d2e7bda, first: agreed, ids: [ 1111, 1112, 1113 ] }
  EE-CIR-1114: { state: passed, fingerprint: 3a3054d99ac9, first: agreed, ids: [ 1114, 1115, 1116 ] }
  EE-CIR-1117: { state: passed, fingerprint: b553868724f5, first: agreed, ids: [ 1117, 1118, 1119 ] }
  EE-CIR-1120: { state: passed, fingerprint: be441484d7ae, first: agreed, ids: [ 1120, 1121, 1122 ] }
  EE-CIR-1123: { state: passed, fingerprint: eb57a9fe6432, first: agreed, ids: [ 1123, 1124, 1125 ] }
  EE-CIR-1126: { state: passed, fingerprint: af136acb9950, first: agreed, ids: [ 1126 ] }
  EE-CIR-1127: { state: passed, fingerprint: a39523815a97, first: agreed, ids: [ 1127 ] }
  EE-CIR-1128: { state: passed, fingerprint: 223c8b59a2a9, first: agreed, ids: [ 1128 ] }
  EE-CIR-1201: { state: passed, fingerprint: 45827c2170c2, first: agreed, ids: [ 1201, 1202, 1203, 1204 ] }
  EE-CIR-1205: { state: passed, fingerprint: 696a4859ad7b, first: agreed, ids: [ 1205, 1206, 1207 ] }
  EE-CIR-1208: { state: passed, fingerprint: 3e4fb5322b60, first: agreed, ids: [ 1208, 1209, 1210 ] }
  EE-CIR-1211: { state: passed, fingerprint: e140a47a47a8, first: agreed, ids: [ 1211, 1212, 1213 ] }
  EE-CIR-1214: { state: passed, fingerprint: d2d42c4efe3b, first: agreed, ids: [ 1214, 1215, 1216 ] }
  EE-CIR-1217: { state: passed, fingerprint: 30b12e3ee408, first: agreed, ids: [ 1217, 1218, 1219 ] }
  EE-CIR-1220: { state: passed, fingerprint: 389e1f35bfc9, first: agreed, ids: [ 1220, 1221, 1222 ] }
  EE-CIR-1223: { state: passed, fingerprint: a525ea7cf76b, first: agreed, ids: [ 1223, 1224, 1225 ] }
  EE-CIR-1226: { state: passed, fingerprint: da0c3f912125, first: agreed, ids: [ 1226 ] }
  EE-CIR-1227: { state: passed, fingerprint: cb94cffebb62, first: agreed, ids: [ 1227 ] }
  EE-CIR-1228: { state: passed, fingerprint: cd7d30a68623, first: agreed, ids: [ 1228 ] }
  EE-CIR-1301: { state: passed, fingerprint: 9e1911194e08, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-CIR-1304: { state: passed, fingerprint: 0703ccf1cf77, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-CIR-1307: { state: passed, fingerprint: e660394a38d0, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-CIR-1310: { state: passed, fingerprint: 4a2142a3670f, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-CIR-1313: { state: passed, fingerprint: 0640d98da08c, first: agreed, ids: [ 1313, 1314, 1315 ], caught: one case reads "A 80 Ω resistor" }
  EE-CIR-1316: { state: passed, fingerprint: ccffeb81d88e, first: agreed, ids: [ 1316, 1317, 1318 ], caught: "one case has L = 1 H, so leaving out L still gives the key" }
  EE-CIR-1319: { state: passed, fingerprint: 6c876dab7a90, first: agreed, ids: [ 1319, 1320, 1321 ] }
  EE-CIR-1322: { state: disputed, fingerprint: 9973452cb60e, first: agreed, ids: [], caught: in one case the key is the only round number }
  EE-CIR-1325: { state: passed, fingerprint: f71871acac62, first: agreed, ids: [ 1325, 1326, 1327 ] }
  EE-CIR-1328: { state: passed, fingerprint: 4a4f05e66fd5, first: agreed, ids: [ 1328, 1329, 1330 ] }
  EE-CIR-1331: { state: passed, fingerprint: 0e52fbb3be16, first: agreed, ids: [ 1331 ] }
  EE-CIR-1332: { state: passed, fingerprint: 66ac7d259373, first: agreed, ids: [ 1332 ] }
  EE-CIR-1333: { state: passed, fingerprint: 723eb4f07c8a, first: agreed, ids: [ 1333 ] }
  EE-CIR-1334: { state: passed, fingerprint: 856d90117118, first: agreed, ids: [ 1334 ] }
