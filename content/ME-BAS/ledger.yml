# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 413, 414, 415 ]
problems:
  ME-BAS-0101: { state: passed, fingerprint: 113b1e76d7b1, first: agreed, ids: [ 101, 102, 103 ] }
  ME-BAS-0104: { state: passed, fingerprint: 80c0e14a78c6, first: agreed, ids: [ 104, 105, 106 ] }
  ME-BAS-0107: { state: passed, fingerprint: bbcc2255e2aa, first: agreed, ids: [ 107, 108, 109 ] }
  ME-BAS-0110: { state: passed, fingerprint: 8669b0268bd5, first: agreed, ids: [ 110 ] }
  ME-BAS-0111: { state: passed, fingerprint: 83df2cabad0d, first: agreed, ids: [ 111 ] }
  ME-BAS-0112: { state: passed, fingerprint: 4e65ddd13d82, first: agreed, ids: [ 112 ] }
  ME-BAS-0113: { state: passed, fingerprint: a6a5e64255ce, first: agreed, ids: [ 113 ] }
  ME-BAS-0114: { state: passed, fingerprint: c4959be38ef9, first: agreed, ids: [ 114 ] }
  ME-BAS-0115: { state: passed, fingerprint: b1819f584abe, first: agreed, ids: [ 115 ] }
  ME-BAS-0116: { state: passed, fingerprint: 0ae93d62fbbc, first: agreed, ids: [ 116 ] }
  ME-BAS-0117: { state: passed, fingerprint: e4af63d56226, first: agreed, ids: [ 117 ] }
  ME-BAS-0201: { state: passed, fingerprint: 802e5049e805, first: agreed, ids: [ 201, 202, 203 ] }
  ME-BAS-0204: { state: passed, fingerprint: 82a82afd4d2c, first: agreed, ids: [ 204, 205, 206 ] }
  ME-BAS-0207: { state: passed, fingerprint: 3377242cf73f, first: agreed, ids: [ 207, 208, 209 ] }
  ME-BAS-0210: { state: passed, fingerprint: eac467d6cab4, first: agreed, ids: [ 210, 211, 212 ] }
  ME-BAS-0213: { state: passed, fingerprint: c2a289e1ae62, first: agreed, ids: [ 213 ] }
  ME-BAS-0214: { state: passed, fingerprint: 936ee0bde20b, first: agreed, ids: [ 214 ] }
  ME-BAS-0215: { state: passed, fingerprint: 07da498f63e0, first: agreed, ids: [ 215 ] }
  ME-BAS-0301: { state: passed, fingerprint: 3daeb3efd116, first: agreed, ids: [ 301, 302, 303 ] }
  ME-BAS-0304: { state: passed, fingerprint: 72ac280b3832, first: agreed, ids: [ 304, 305, 306 ] }
  ME-BAS-0307: { state: passed, fingerprint: 6600c8af6574, first: agreed, ids: [ 307, 308, 309 ] }
  ME-BAS-0310: { state: passed, fingerprint: 6140d4fdf6e8, first: agreed, ids: [ 310, 311, 312 ] }
  ME-BAS-0313: { state: passed, fingerprint: 5265206b5016, first: agreed, ids: [ 313, 314, 315 ] }
  ME-BAS-0316: { state: passed, fingerprint: a3b2a309f9a0, first: agreed, ids: [ 316, 317, 318 ], caught: the key is the only whole number in two cases }
  ME-BAS-0319: { state: passed, fingerprint: 7baf1d44954d, first: agreed, ids: [ 319 ] }
  ME-BAS-0320: { state: passed, fingerprint: 9f2291796d2e, first: agreed, ids: [ 320 ] }
  ME-BAS-0321: { state: passed, fingerprint: 60481a7f62b1, first: agreed, ids: [ 321 ] }
  ME-BAS-0322: { state: passed, fingerprint: 9640e7802ccd, first: agreed, ids: [ 322 ] }
  ME-BAS-0401: { state: passed, fingerprint: 740d81430a71, first: agreed, ids: [ 401, 402, 403 ] }
  ME-BAS-0404: { state: passed, fingerprint: c0b31c3b312d, first: agreed, ids: [ 404, 405, 406 ] }
  ME-BAS-0407: { state: passed, fingerprint: efed7e46e84a, first: agreed, ids: [ 407, 408, 409 ] }
  ME-BAS-0410: { state: passed, fingerprint: 4598d7bac4c6, first: agreed, ids: [ 410, 411, 412 ], caught: the center-tap choice is a mistake that nobody makes }
  ME-BAS-0413: { state: passed, fingerprint: 3e4e94336930, first: agreed, ids: [ 413, 414, 415 ] }
  ME-BAS-0416: { state: passed, fingerprint: 1dcc362fe697, first: agreed, ids: [ 416, 417, 418 ] }
  ME-BAS-0419: { state: passed, fingerprint: 6f17b5c45b29, first: agreed, ids: [ 419 ] }
  ME-BAS-0420: { state: passed, fingerprint: 9b1c75bc480a, first: agreed, ids: [ 420 ] }
  ME-BAS-0421: { state: passed, fingerprint: 0a9821357b7a, first: agreed, ids: [ 421 ] }
  ME-BAS-0422: { state: passed, fingerprint: 790e44a5da0a, first: agreed, ids: [ 422 ] }
  ME-BAS-0423: { state: passed, fingerprint: 0557c4b40abf, first: agreed, ids: [ 423 ] }
  ME-BAS-0501: { state: passed, fingerprint: 65a9ee48b4e0, first: agreed, ids: [ 501, 502, 503 ], caught: "the key is the only choice below the smallest branch, so no working is needed" }
  ME-BAS-0504: { state: passed, fingerprint: ce5adbe3e308, first: agreed, ids: [ 504, 505, 506 ] }
  ME-BAS-0507: { state: passed, fingerprint: a37d5bff50a8, first: agreed, ids: [ 507, 508, 509 ], caught: a note says the current "turns off" where it means that it branches away }
  ME-BAS-0510: { state: passed, fingerprint: 0bdd6eb600ab, first: agreed, ids: [ 510, 511, 512 ] }
  ME-BAS-0513: { state: passed, fingerprint: 7d63c0f536b1, first: agreed, ids: [ 513, 514, 515 ] }
  ME-BAS-0516: { state: passed, fingerprint: ded6b9ce6443, first: agreed, ids: [ 516, 517, 518 ], caught: the key is the only round number and the only one above the combined resistance }
  ME-BAS-0519: { state: passed, fingerprint: c72fd484065c, first: agreed, ids: [ 519 ] }
  ME-BAS-0520: { state: passed, fingerprint: af3acaca288a, first: agreed, ids: [ 520 ] }
  ME-BAS-0521: { state: passed, fingerprint: 215afee1fbb4, first: agreed, ids: [ 521 ] }
  ME-BAS-0522: { state: passed, fingerprint: 1c8ee36c2110, first: agreed, ids: [ 522 ] }
  ME-BAS-0523: { state: passed, fingerprint: 913da0bc25ba, first: agreed, ids: [ 523 ] }
  ME-BAS-0601: { state: passed, fingerprint: 54ad8b32e499, first: agreed, ids: [ 601, 602, 603 ] }
  ME-BAS-0604: { state: passed, fingerprint: e27ad01cadf2, first: agreed, ids: [ 604, 605, 606 ] }
  ME-BAS-0607: { state: passed, fingerprint: 66309b115fe9, first: agreed, ids: [ 607, 608, 609 ] }
  ME-BAS-0610: { state: passed, fingerprint: 7cebc188abb3, first: agreed, ids: [ 610, 611, 612 ], caught: "in one case the parallel part equals R4, so R1 + R4 gives the key" }
  ME-BAS-0613: { state: passed, fingerprint: c5bebf608962, first: agreed, ids: [ 613, 614, 615 ], caught: in one case the drop across R1 alone equals the key }
  ME-BAS-0616: { state: passed, fingerprint: b6ed7b8378f5, first: agreed, ids: [ 616, 617, 618 ], caught: in two cases a divider that leaves out the upper resistor gives the key }
  ME-BAS-0619: { state: passed, fingerprint: 3467db473cc2, first: agreed, ids: [ 619 ] }
  ME-BAS-0620: { state: passed, fingerprint: b773cfa9c21d, first: agreed, ids: [ 620 ] }
  ME-BAS-0621: { state: passed, fingerprint: 26269aa02472, first: agreed, ids: [ 621 ] }
  ME-BAS-0701: { state: passed, fingerprint: 571ea00b6277, first: agreed, ids: [ 701, 702, 703 ] }
  ME-BAS-0704: { state: passed, fingerprint: a013a4285589, first: agreed, ids: [ 704, 705, 706 ] }
  ME-BAS-0707: { state: passed, fingerprint: 9ec5f7cf3fee, first: agreed, ids: [ 707, 708, 709 ] }
  ME-BAS-0710: { state: passed, fingerprint: eee482d737fa, first: agreed, ids: [ 710, 711, 712 ] }
  ME-BAS-0713: { state: passed, fingerprint: 2f1629be77cd, first: agreed, ids: [ 713, 714, 715 ] }
  ME-BAS-0716: { state: passed, fingerprint: 121e3a2e7a72, first: agreed, ids: [ 716 ] }
  ME-BAS-0717: { state: passed, fingerprint: 1799e5945f07, first: agreed, ids: [ 717 ] }
  ME-BAS-0718: { state: passed, fingerprint: 56be911a2715, first: agreed, ids: [ 718 ], caught: "only the key echoes the guessed direction, beside three strawmen" }
  ME-BAS-0719: { state: passed, fingerprint: 48e8600e726e, first: agreed, ids: [ 719 ], caught: only the key says "still" while the others say "now" }
  ME-BAS-0801: { state: passed, fingerprint: 2c7b1c278202, first: agreed, ids: [ 801, 802, 803 ] }
  ME-BAS-0804: { state: passed, fingerprint: c4d0f80f2c82, first: agreed, ids: [ 804, 805, 806 ] }
  ME-BAS-0807: { state: passed, fingerprint: 556438d5b915, first: agreed, ids: [ 807, 808, 809 ], caught: "with 2.0 mm² cores, skipping both the area and the halving gives the key" }
  ME-BAS-0810: { state: passed, fingerprint: 0a680494f62a, first: agreed, ids: [ 810, 811, 812 ] }
  ME-BAS-0813: { state: passed, fingerprint: 6c066e74c72a, first: agreed, ids: [ 813, 814, 815 ] }
  ME-BAS-0816: { state: passed, fingerprint: 86bdc5a98334, first: agreed, ids: [ 816, 817, 818 ] }
  ME-BAS-0819: { state: passed, fingerprint: 167cebafbe1b, first: differed, ids: [ 819, 820, 821 ], caught: rounding the strand area first prints 48.4 mm² for 48.3 mm² }
  ME-BAS-0822: { state: passed, fingerprint: "677518534258", first: agreed, ids: [ 822 ] }
  ME-BAS-0823: { state: passed, fingerprint: 5efcdb35f4f5, first: agreed, ids: [ 823 ] }
  ME-BAS-0824: { state: passed, fingerprint: ee658d06d8ad, first: agreed, ids: [ 824 ] }
  ME-BAS-0825: { state: passed, fingerprint: 5c55b73b374d, first: agreed, ids: [ 825 ], caught: '"has less resistance when warmed" can be read as a comparison of materials, which makes copper right' }
  ME-BAS-0826: { state: passed, fingerprint: bf206975a13b, first: agreed, ids: [ 826 ] }
  ME-BAS-0827: { state: passed, fingerprint: 20e67e84b9f2, first: agreed, ids: [ 827 ] }
  ME-BAS-0828: { state: passed, fingerprint: 1afb0723a517, first: agreed, ids: [ 828 ] }
  ME-BAS-0901: { state: passed, fingerprint: b1df3a5adcee, first: agreed, ids: [ 901, 902, 903 ] }
  ME-BAS-0904: { state: passed, fingerprint: 1e8d234118d8, first: agreed, ids: [ 904, 905, 906 ] }
  ME-BAS-0907: { state: passed, fingerprint: bee11e50dae1, first: agreed, ids: [ 907, 908, 909 ] }
  ME-BAS-0910: { state: passed, fingerprint: ac1d4b5f00a3, first: agreed, ids: [ 910, 911, 912 ] }
  ME-BAS-0913: { state: passed, fingerprint: ab11bb91122f, first: agreed, ids: [ 913, 914, 915 ] }
  ME-BAS-0916: { state: passed, fingerprint: 90e4bae83d5b, first: agreed, ids: [ 916, 917, 918 ] }
  ME-BAS-0919: { state: passed, fingerprint: 16b3222bbd54, first: agreed, ids: [ 919 ] }
  ME-BAS-0920: { state: passed, fingerprint: 3816a489b705, first: agreed, ids: [ 920 ], caught: '"half the current squared is one fourth" reads as one half of I²' }
  ME-BAS-0921: { state: passed, fingerprint: 07873a2e8cd7, first: agreed, ids: [ 921 ] }
  ME-BAS-1001: { state: passed, fingerprint: c3c846cc0556, first: agreed, ids: [ 1001, 1002, 1003 ] }
  ME-BAS-1004: { state: passed, fingerprint: 0e3dc5a387aa, first: agreed, ids: [ 1004, 1005, 1006 ] }
  ME-BAS-1007: { state: passed, fingerprint: 2aeb8415d6ec, first: agreed, ids: [ 1007, 1008, 1009 ] }
  ME-BAS-1010: { state: passed, fingerprint: ea1adae24308, first: agreed, ids: [ 1010, 1011, 1012 ] }
  ME-BAS-1013: { state: passed, fingerprint: b99c0b4f57eb, first: agreed, ids: [ 1013, 1014, 1015 ] }
  ME-BAS-1016: { state: passed, fingerprint: e25df116abb2, first: agreed, ids: [ 1016, 1017, 1018 ] }
  ME-BAS-1019: { state: passed, fingerprint: 70daa05185af, first: agreed, ids: [ 1019, 1020, 1021 ] }
  ME-BAS-1022: { state: passed, fingerprint: f603809e7619, first: agreed, ids: [ 1022, 1023, 1024 ] }
  ME-BAS-1025: { state: passed, fingerprint: a1f645155fed, first: agreed, ids: [ 1025 ] }
  ME-BAS-1026: { state: passed, fingerprint: 977e9b2b2d52, first: agreed, ids: [ 1026 ] }
  ME-BAS-1027: { state: passed, fingerprint: a70a65caa9a5, first: agreed, ids: [ 1027 ] }
  ME-BAS-1028: { state: passed, fingerprint: 9a3aeeb4d7cd, first: agreed, ids: [ 1028 ] }
  ME-BAS-1101: { state: passed, fingerprint: 6afbd868ecae, first: agreed, ids: [ 1101, 1102, 1103 ] }
  ME-BAS-1104: { state: passed, fingerprint: 9d32acd0802f, first: agreed, ids: [ 1104, 1105, 1106 ] }
  ME-BAS-1107: { state: passed, fingerprint: 0b5d2dd88b84, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-BAS-1110: { state: passed, fingerprint: 80cad4d1f99d, first: agreed, ids: [ 1110, 1111, 1112 ] }
  ME-BAS-1113: { state: passed, fingerprint: d14d067ba2ca, first: agreed, ids: [ 1113, 1114, 1115 ], caught: two wrong choices are mistakes that nobody makes }
  ME-BAS-1116: { state: passed, fingerprint: a42630d4700f, first: agreed, ids: [ 1116, 1117, 1118 ] }
  ME-BAS-1119: { state: passed, fingerprint: 427985addf99, first: agreed, ids: [ 1119, 1120, 1121 ] }
  ME-BAS-1122: { state: passed, fingerprint: 9ed3beb3126c, first: agreed, ids: [ 1122 ] }
  ME-BAS-1123: { state: passed, fingerprint: ec200eb455c1, first: agreed, ids: [ 1123 ] }
  ME-BAS-1124: { state: passed, fingerprint: c17e94662e7c, first: agreed, ids: [ 1124 ] }
  ME-BAS-1125: { state: passed, fingerprint: 73a2afb99120, first: agreed, ids: [ 1125 ] }
  ME-BAS-1201: { state: passed, fingerprint: e5d1c11b6218, first: agreed, ids: [ 1201, 1202, 1203 ], caught: "with a 10 cm side, milliwebers divided by the other side gives the key" }
  ME-BAS-1204: { state: passed, fingerprint: 62424bdd9f5b, first: agreed, ids: [ 1204, 1205, 1206 ], caught: "turns times power is an invented mistake, and the key is the only plausible size" }
  ME-BAS-1207: { state: passed, fingerprint: bf19f7506a6f, first: agreed, ids: [ 1207, 1208, 1209 ] }
  ME-BAS-1210: { state: passed, fingerprint: fc02aacad7a7, first: agreed, ids: [ 1210 ] }
  ME-BAS-1211: { state: passed, fingerprint: e5bcc9b3f062, first: agreed, ids: [ 1211 ] }
  ME-BAS-1212: { state: passed, fingerprint: ee876cd911bc, first: agreed, ids: [ 1212 ], caught: "soft iron loses most of its magnetism, not all of it" }
  ME-BAS-1213: { state: passed, fingerprint: e9863d3ea60f, first: agreed, ids: [ 1213 ] }
  ME-BAS-1214: { state: passed, fingerprint: d351b61518a4, first: agreed, ids: [ 1214 ] }
  ME-BAS-1215: { state: passed, fingerprint: 9b6268389f8e, first: agreed, ids: [ 1215 ] }
  ME-BAS-1216: { state: passed, fingerprint: 299184fd8e07, first: agreed, ids: [ 1216 ] }
  ME-BAS-1217: { state: passed, fingerprint: 5348d18cb5d6, first: agreed, ids: [ 1217 ] }
  ME-BAS-1218: { state: passed, fingerprint: 2e49fb797326, first: agreed, ids: [ 1218 ] }
  ME-BAS-1219: { state: passed, fingerprint: f93a03073a66, first: agreed, ids: [ 1219 ] }
  ME-BAS-1301: { state: passed, fingerprint: 4525843ba58b, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-BAS-1304: { state: passed, fingerprint: 16c222b16b53, first: agreed, ids: [ 1304, 1305, 1306 ] }
  ME-BAS-1307: { state: passed, fingerprint: 729b309d21b5, first: agreed, ids: [ 1307, 1308, 1309 ] }
  ME-BAS-1310: { state: passed, fingerprint: 57b44cca6b27, first: agreed, ids: [ 1310 ] }
  ME-BAS-1311: { state: passed, fingerprint: dbbad07afa66, first: agreed, ids: [ 1311 ] }
  ME-BAS-1312: { state: passed, fingerprint: 05f52bbafa0c, first: agreed, ids: [ 1312 ] }
  ME-BAS-1313: { state: passed, fingerprint: ca992ad7d496, first: agreed, ids: [ 1313 ] }
  ME-BAS-1314: { state: passed, fingerprint: a959bcc24172, first: agreed, ids: [ 1314 ] }
  ME-BAS-1315: { state: passed, fingerprint: cc39b60c0da1, first: agreed, ids: [ 1315 ] }
  ME-BAS-1316: { state: passed, fingerprint: 71122c853c17, first: agreed, ids: [ 1316 ] }
  ME-BAS-1317: { state: passed, fingerprint: 65013b709624, first: agreed, ids: [ 1317 ] }
  ME-BAS-1318: { state: passed, fingerprint: 4eff2069bba6, first: agreed, ids: [ 1318 ] }
