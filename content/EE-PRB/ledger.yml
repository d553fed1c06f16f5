# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-PRB-0101: { state: passed, fingerprint: 15f536affffb, first: agreed, ids: [ 101, 102, 103 ] }
  EE-PRB-0104: { state: passed, fingerprint: b6b684c16d5e, first: agreed, ids: [ 104, 105, 106 ] }
  EE-PRB-0107: { state: passed, fingerprint: 1fdef71caa98, first: agreed, ids: [ 107, 108, 109 ] }
  EE-PRB-0110: { state: passed, fingerprint: a58ed10ef28f, first: agreed, ids: [ 110, 111, 112 ] }
  EE-PRB-0113: { state: passed, fingerprint: 1fa6cf15afbd, first: agreed, ids: [ 113, 114, 115 ] }
  EE-PRB-0116: { state: passed, fingerprint: be67807a7cbd, first: agreed, ids: [ 116 ] }
  EE-PRB-0117: { state: passed, fingerprint: f2ec50852d73, first: agreed, ids: [ 117 ] }
  EE-PRB-0118: { state: passed, fingerprint: f5041ccc2066, first: agreed, ids: [ 118 ] }
  EE-PRB-0201: { state: passed, fingerprint: bd8711e24db6, first: agreed, ids: [ 201, 202, 203 ] }
  EE-PRB-0204: { state: passed, fingerprint: 3fd99f2f0aa8, first: agreed, ids: [ 204, 205, 206 ] }
  EE-PRB-0207: { state: passed, fingerprint: 7cd6bb1e6f59, first: agreed, ids: [ 207, 208, 209 ] }
  EE-PRB-0210: { state: passed, fingerprint: db9a9a363e96, first: agreed, ids: [ 210, 211, 212 ] }
  EE-PRB-0213: { state: passed, fingerprint: f4f5e85cb58a, first: agreed, ids: [ 213, 214, 215 ] }
  EE-PRB-0219: { state: passed, fingerprint: 4075532d5c15, first: agreed, ids: [ 219, 220, 221 ] }
  EE-PRB-0222: { state: passed, fingerprint: 4ea683d7d10c, first: agreed, ids: [ 222 ] }
  EE-PRB-0301: { state: passed, fingerprint: a559c17b0c5c, first: agreed, ids: [ 301, 302, 303 ] }
  EE-PRB-0304: { state: passed, fingerprint: de116c6b0999, first: agreed, ids: [ 304, 305, 306 ] }
  EE-PRB-0307: { state: passed, fingerprint: e0ee30b632c5, first: agreed, ids: [ 307, 308, 309 ] }
  EE-PRB-0310: { state: passed, fingerprint: 72ee9ef30c88, first: agreed, ids: [ 310, 311, 312 ] }
  EE-PRB-0313: { state: passed, fingerprint: e42de5d04186, first: agreed, ids: [ 313, 314, 315 ] }
  EE-PRB-0316: { state: passed, fingerprint: 832534beec79, first: agreed, ids: [ 316, 317, 318 ] }
  EE-PRB-0319: { state: passed, fingerprint: 25069837e01b, first: agreed, ids: [ 319, 320, 321 ] }
  EE-PRB-0322: { state: passed, fingerprint: 32f0ae0421c6, first: agreed, ids: [ 322, 323, 324 ] }
  EE-PRB-0325: { state: passed, fingerprint: 95813bddfd96, first: agreed, ids: [ 325 ] }
  EE-PRB-0401: { state: passed, fingerprint: 96d3a089ecf8, first: agreed, ids: [ 401, 402, 403 ] }
  EE-PRB-0404: { state: passed, fingerprint: 73667ad5c157, first: agreed, ids: [ 404, 405, 406 ] }
  EE-PRB-0407: { state: passed, fingerprint: 347027e8acfb, first: agreed, ids: [ 407, 408, 409 ] }
  EE-PRB-0410: { state: passed, fingerprint: ad384a0aa5b4, first: agreed, ids: [ 410, 411, 412 ] }
  EE-PRB-0413: { state: passed, fingerprint: c12964a74d0d, first: agreed, ids: [ 413, 414, 415 ] }
  EE-PRB-0416: { state: passed, fingerprint: 08900681b16c, first: agreed, ids: [ 416, 417, 418 ] }
  EE-PRB-0422: { state: passed, fingerprint: ddc1990ffe12, first: agreed, ids: [ 422, 423, 424 ] }
  EE-PRB-0425: { state: passed, fingerprint: 89c5fe3bcb4f, first: agreed, ids: [ 425 ], caught: "a wrong choice equals the key: C(15, 5) = C(14, 6) = 3003, so both sums are 5005" }
  EE-PRB-0501: { state: passed, fingerprint: 2b9143991ea8, first: agreed, ids: [ 501, 502, 503 ] }
  EE-PRB-0504: { state: passed, fingerprint: d7ceb99ac5f6, first: agreed, ids: [ 504, 505, 506 ] }
  EE-PRB-0507: { state: passed, fingerprint: 8d8663c6c4df, first: agreed, ids: [ 507, 508, 509 ] }
  EE-PRB-0516: { state: passed, fingerprint: c5623b8af520, first: agreed, ids: [ 516, 517, 518 ] }
  EE-PRB-0519: { state: passed, fingerprint: 130e801aefd4, first: agreed, ids: [ 519, 520, 521 ] }
  EE-PRB-0522: { state: passed, fingerprint: 9ebaf55ee213, first: agreed, ids: [ 522 ], caught: a sentence of the explanation reads as garbled }
  EE-PRB-0523: { state: passed, fingerprint: 986c17423299, first: agreed, ids: [ 523 ] }
  EE-PRB-0601: { state: passed, fingerprint: c3756068add7, first: agreed, ids: [ 601, 602, 603 ] }
  EE-PRB-0604: { state: passed, fingerprint: 1ae591c2c275, first: agreed, ids: [ 604, 605, 606 ] }
  EE-PRB-0607: { state: passed, fingerprint: c07a42da4aa7, first: agreed, ids: [ 607, 608, 609 ] }
  EE-PRB-0610: { state: passed, fingerprint: ee533b9c8208, first: agreed, ids: [ 610, 611, 612 ] }
  EE-PRB-0613: { state: passed, fingerprint: bec5dc7f48b6, first: agreed, ids: [ 613 ] }
  EE-PRB-0614: { state: passed, fingerprint: f4bad24bbb22, first: agreed, ids: [ 614 ] }
  EE-PRB-0615: { state: passed, fingerprint: e69d63ce3eec, first: agreed, ids: [ 615 ], caught: a note calls two events complementary merely because one must occur }
  EE-PRB-0701: { state: passed, fingerprint: 6b8f3d4bb9ee, first: agreed, ids: [ 701, 702, 703 ] }
  EE-PRB-0704: { state: passed, fingerprint: 3389d3f45e1f, first: agreed, ids: [ 704, 705, 706 ] }
  EE-PRB-0707: { state: passed, fingerprint: 1d3480432358, first: agreed, ids: [ 707, 708, 709 ] }
  EE-PRB-0710: { state: passed, fingerprint: 362e60da46c7, first: agreed, ids: [ 710, 711, 712 ] }
  EE-PRB-0713: { state: passed, fingerprint: 896b750748d8, first: agreed, ids: [ 713, 714, 715 ] }
  EE-PRB-0716: { state: passed, fingerprint: bebca44c637c, first: agreed, ids: [ 716, 717, 718 ], caught: the stem does not say that the line stays in service after a flashover with no trip }
  EE-PRB-0719: { state: passed, fingerprint: 395907fa2232, first: agreed, ids: [ 719 ] }
  EE-PRB-0720: { state: passed, fingerprint: f94ed3386dec, first: agreed, ids: [ 720 ] }
  EE-PRB-0801: { state: passed, fingerprint: 031ee341fdd7, first: agreed, ids: [ 801, 802, 803 ] }
  EE-PRB-0804: { state: passed, fingerprint: 7e77e3b9ae7e, first: agreed, ids: [ 804, 805, 806 ] }
  EE-PRB-0807: { state: passed, fingerprint: b1a4c4a250a4, first: agreed, ids: [ 807, 808, 809 ] }
  EE-PRB-0810: { state: passed, fingerprint: f1e98915bdd9, first: agreed, ids: [ 810, 811, 812 ] }
  EE-PRB-0813: { state: passed, fingerprint: bb22f2941ddb, first: agreed, ids: [ 813, 814, 815 ] }
  EE-PRB-0819: { state: passed, fingerprint: 5373d4b9f116, first: agreed, ids: [ 819 ] }
  EE-PRB-0820: { state: passed, fingerprint: 76cea95e7e32, first: agreed, ids: [ 820 ] }
  EE-PRB-0821: { state: passed, fingerprint: 91b0d75b13e6, first: agreed, ids: [ 821 ], caught: "the key is the only choice that repeats the stem, and the flood-is-due mistake is not offered" }
  EE-PRB-0901: { state: passed, fingerprint: aad176a14d13, first: agreed, ids: [ 901, 902, 903 ] }
  EE-PRB-0904: { state: passed, fingerprint: a10ea6c8111d, first: agreed, ids: [ 904, 905, 906 ] }
  EE-PRB-0907: { state: passed, fingerprint: 9eacec5b876d, first: agreed, ids: [ 907, 908, 909 ] }
  EE-PRB-0910: { state: passed, fingerprint: e3cca0e695ec, first: agreed, ids: [ 910, 911, 912 ] }
  EE-PRB-0913: { state: passed, fingerprint: 820134985f11, first: agreed, ids: [ 913, 914, 915 ] }
  EE-PRB-0916: { state: passed, fingerprint: e3d40b332e5f, first: agreed, ids: [ 916, 917, 918 ] }
  EE-PRB-0919: { state: passed, fingerprint: 94ddeb8ddc8e, first: agreed, ids: [ 919 ] }
  EE-PRB-0920: { state: passed, fingerprint: 28c22e2bdbed, first: agreed, ids: [ 920 ] }
  EE-PRB-1001: { state: passed, fingerprint: 1ba21906a934, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-PRB-1004: { state: passed, fingerprint: ff50061e4bce, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-PRB-1007: { state: passed, fingerprint: e4bde53f6acf, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-PRB-1010: { state: passed, fingerprint: a1077a73a9ae, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-PRB-1013: { state: passed, fingerprint: 24da864c6b58, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-PRB-1016: { state: passed, fingerprint: a469c6bee116, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-PRB-1019: { state: passed, fingerprint: c81faf99b0d6, first: agreed, ids: [ 1019, 1020, 1021 ] }
  EE-PRB-1025: { state: passed, fingerprint: 0ba06d30d68d, first: agreed, ids: [ 1025 ] }
  EE-PRB-1026: { state: passed, fingerprint: 7daf6db29bce, first: agreed, ids: [ 1026 ] }
  EE-PRB-1101: { state: passed, fingerprint: b5ae37f5dd43, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-PRB-1104: { state: passed, fingerprint: baaf423d661c, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-PRB-1107: { state: passed, fingerprint: 71254b39ed89, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-PRB-1110: { state: passed, fingerprint: 652cea6d1375, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-PRB-1113: { state: passed, fingerprint: a38c077b7186, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-PRB-1116: { state: passed, fingerprint: 50a1e602a5a4, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-PRB-1119: { state: passed, fingerprint: 29941a5a4a1c, first: agreed, ids: [ 1119, 1120, 1121 ] }
  EE-PRB-1122: { state: passed, fingerprint: de43a4756e0b, first: agreed, ids: [ 1122 ] }
  EE-PRB-1123: { state: passed, fingerprint: f2c7e18c6084, first: agreed, ids: [ 1123 ], caught: "the midrange note is false: it is 2.5 whichever causes get the codes 1 and 4" }
  EE-PRB-1124: { state: passed, fingerprint: 28a2d19963ed, first: agreed, ids: [ 1124 ] }
  EE-PRB-1201: { state: passed, fingerprint: d4c4361cc9b6, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-PRB-1204: { state: passed, fingerprint: 29f9a61fdfde, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-PRB-1207: { state: passed, fingerprint: 0c5dc139fee1, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-PRB-1210: { state: passed, fingerprint: 60a7e535fce5, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-PRB-1213: { state: passed, fingerprint: "882858809205", first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-PRB-1216: { state: passed, fingerprint: 53b28cb85c9f, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-PRB-1219: { state: passed, fingerprint: 7672c478e789, first: agreed, ids: [ 1219 ] }
  EE-PRB-1220: { state: passed, fingerprint: 073a9b04ee96, first: agreed, ids: [ 1220 ] }
  EE-PRB-1221: { state: passed, fingerprint: 9deb69b42200, first: agreed, ids: [ 1221 ] }
  EE-PRB-1222: { state: passed, fingerprint: 168218195cac, first: agreed, ids: [ 1222 ] }
  EE-PRB-1301: { state: passed, fingerprint: 080cb3d62fa9, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-PRB-1304: { state: passed, fingerprint: ecd1e719ea55, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-PRB-1307: { state: passed, fingerprint: 1d4a2baa73b1, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-PRB-1310: { state: passed, fingerprint: 3a2793335529, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-PRB-1313: { state: passed, fingerprint: fe1ac236d09e, first: agreed, ids: [ 1313 ] }
  EE-PRB-1314: { state: passed, fingerprint: e62a5259920a, first: agreed, ids: [ 1314 ] }
  EE-PRB-1315: { state: passed, fingerprint: 2ce813322bdb, first: agreed, ids: [ 1315 ] }
  EE-PRB-1316: { state: passed, fingerprint: 28ca8bfcceaf, first: agreed, ids: [ 1316 ], caught: "the explanation says height equals frequency over width, which gives the wrong choice 3.0" }
  EE-PRB-1317: { state: passed, fingerprint: 6ba0af4abfae, first: agreed, ids: [ 1317 ] }
