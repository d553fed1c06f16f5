# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 615, 711, 801, 802, 803, 813, 1110, 1111, 1112 ]
problems:
  EE-MAT-0101: { state: passed, fingerprint: bc4a7e63c3fc, first: agreed, ids: [ 101, 102, 103 ] }
  EE-MAT-0104: { state: passed, fingerprint: 4097a3fc1457, first: agreed, ids: [ 104, 105, 106 ] }
  EE-MAT-0107: { state: passed, fingerprint: 929620cf82a5, first: agreed, ids: [ 107, 108, 109 ] }
  EE-MAT-0110: { state: passed, fingerprint: be690363a676, first: agreed, ids: [ 110 ] }
  EE-MAT-0111: { state: passed, fingerprint: 1fdd0fe0a240, first: agreed, ids: [ 111 ] }
  EE-MAT-0112: { state: passed, fingerprint: 6f481245b22d, first: agreed, ids: [ 112 ] }
  EE-MAT-0113: { state: passed, fingerprint: ccb6df136e0a, first: agreed, ids: [ 113 ] }
  EE-MAT-0114: { state: passed, fingerprint: 6418089afb3c, first: agreed, ids: [ 114 ] }
  EE-MAT-0201: { state: passed, fingerprint: 763a6712a08a, first: agreed, ids: [ 201, 202, 203 ] }
  EE-MAT-0204: { state: passed, fingerprint: 02ce33581944, first: agreed, ids: [ 204, 205, 206 ] }
  EE-MAT-0207: { state: passed, fingerprint: bc59340640a6, first: agreed, ids: [ 207, 208, 209 ] }
  EE-MAT-0210: { state: passed, fingerprint: a4f961dc7ab3, first: agreed, ids: [ 210 ] }
  EE-MAT-0211: { state: passed, fingerprint: 4e2efbe48e26, first: agreed, ids: [ 211 ] }
  EE-MAT-0212: { state: passed, fingerprint: 61c210ef2853, first: agreed, ids: [ 212 ] }
  EE-MAT-0213: { state: passed, fingerprint: 623f8f0e4d0e, first: agreed, ids: [ 213 ], caught: "a note calls a total strain of 0.2% mostly elastic, which is untrue of annealed aluminum alloys" }
  EE-MAT-0214: { state: passed, fingerprint: f03a99d0d1cf, first: agreed, ids: [ 214 ] }
  EE-MAT-0301: { state: passed, fingerprint: 7f0a646aa377, first: agreed, ids: [ 301, 302, 303 ] }
  EE-MAT-0304: { state: passed, fingerprint: 6bea4b397035, first: agreed, ids: [ 304, 305, 306 ] }
  EE-MAT-0307: { state: passed, fingerprint: 79222b613a65, first: agreed, ids: [ 307, 308, 309 ] }
  EE-MAT-0310: { state: passed, fingerprint: d594edbc1e9f, first: agreed, ids: [ 310 ] }
  EE-MAT-0311: { state: passed, fingerprint: 053cbfe1a4ac, first: agreed, ids: [ 311 ] }
  EE-MAT-0312: { state: passed, fingerprint: b90ef1c9591c, first: agreed, ids: [ 312 ] }
  EE-MAT-0313: { state: passed, fingerprint: db6b16d471ac, first: agreed, ids: [ 313 ] }
  EE-MAT-0401: { state: passed, fingerprint: 702f1571646d, first: agreed, ids: [ 401 ] }
  EE-MAT-0402: { state: passed, fingerprint: 21ddb905ae93, first: agreed, ids: [ 402 ] }
  EE-MAT-0403: { state: passed, fingerprint: 7fc8773b7e46, first: agreed, ids: [ 403 ] }
  EE-MAT-0404: { state: passed, fingerprint: cc47870afa3d, first: agreed, ids: [ 404 ] }
  EE-MAT-0405: { state: passed, fingerprint: 89f66b2ed11a, first: agreed, ids: [ 405 ] }
  EE-MAT-0406: { state: passed, fingerprint: 5d037f438cf3, first: agreed, ids: [ 406 ] }
  EE-MAT-0407: { state: passed, fingerprint: 3a0cbe553a9c, first: agreed, ids: [ 407 ] }
  EE-MAT-0501: { state: passed, fingerprint: 42f4a3080938, first: agreed, ids: [ 501, 502, 503 ] }
  EE-MAT-0504: { state: passed, fingerprint: e36535c2c9ce, first: agreed, ids: [ 504, 505, 506 ] }
  EE-MAT-0507: { state: passed, fingerprint: 52b178ce4fb0, first: agreed, ids: [ 507 ] }
  EE-MAT-0508: { state: passed, fingerprint: a379b1e68148, first: agreed, ids: [ 508 ] }
  EE-MAT-0509: { state: passed, fingerprint: "641365106e86", first: agreed, ids: [ 509 ] }
  EE-MAT-0510: { state: passed, fingerprint: 4c9e3c84190f, first: agreed, ids: [ 510 ] }
  EE-MAT-0511: { state: passed, fingerprint: 7f41577e916f, first: agreed, ids: [ 511 ] }
  EE-MAT-0512: { state: passed, fingerprint: cef170d1f101, first: agreed, ids: [ 512 ] }
  EE-MAT-0601: { state: passed, fingerprint: 300bd0bccfbe, first: agreed, ids: [ 601, 602, 603 ] }
  EE-MAT-0604: { state: passed, fingerprint: f96db706acb8, first: agreed, ids: [ 604, 605, 606 ] }
  EE-MAT-0607: { state: passed, fingerprint: 54d7f7667922, first: agreed, ids: [ 607, 608, 609 ], caught: the explanation rests on Bvw and nqvwt without saying what v is }
  EE-MAT-0610: { state: passed, fingerprint: 7b4cb2d53c63, first: agreed, ids: [ 610, 611, 612 ] }
  EE-MAT-0613: { state: passed, fingerprint: 766adc2cb9b6, first: agreed, ids: [ 613 ], caught: "the key is the only choice without an exaggerating word (much, many, far)" }
  EE-MAT-0614: { state: passed, fingerprint: aaf5db85858d, first: agreed, ids: [ 614 ] }
  EE-MAT-0615: { state: passed, fingerprint: df5ba4f5683e, first: agreed, ids: [ 615 ] }
  EE-MAT-0616: { state: passed, fingerprint: 5334ea0a3944, first: agreed, ids: [ 616 ] }
  EE-MAT-0617: { state: passed, fingerprint: 9d38282535f7, first: agreed, ids: [ 617 ] }
  EE-MAT-0701: { state: passed, fingerprint: 8d9edff07f31, first: agreed, ids: [ 701, 702, 703 ] }
  EE-MAT-0704: { state: passed, fingerprint: 42e5e7be32a6, first: agreed, ids: [ 704, 705, 706 ] }
  EE-MAT-0707: { state: passed, fingerprint: 1633b844e835, first: agreed, ids: [ 707, 708, 709 ] }
  EE-MAT-0710: { state: passed, fingerprint: 1003692c48e7, first: agreed, ids: [ 710 ] }
  EE-MAT-0711: { state: passed, fingerprint: 1f6de9b1d40a, first: agreed, ids: [ 711 ], caught: "the field is raised only in a void lying across it, and the stem gives no orientation" }
  EE-MAT-0712: { state: passed, fingerprint: 3f71a2502481, first: agreed, ids: [ 712 ] }
  EE-MAT-0713: { state: passed, fingerprint: 1e1554bdad27, first: agreed, ids: [ 713 ] }
  EE-MAT-0714: { state: passed, fingerprint: 14fda50ecaa6, first: agreed, ids: [ 714 ] }
  EE-MAT-0715: { state: passed, fingerprint: b8990188bc2b, first: agreed, ids: [ 715 ] }
  EE-MAT-0801: { state: passed, fingerprint: c7c36619a270, first: agreed, ids: [ 801, 802, 803 ] }
  EE-MAT-0804: { state: passed, fingerprint: 47c59c2db17c, first: agreed, ids: [ 804, 805, 806 ] }
  EE-MAT-0807: { state: passed, fingerprint: 52afc9a8b3d1, first: agreed, ids: [ 807 ] }
  EE-MAT-0808: { state: passed, fingerprint: 57f47c977a4c, first: agreed, ids: [ 808 ] }
  EE-MAT-0809: { state: passed, fingerprint: 5fe3f104d6a0, first: agreed, ids: [ 809 ] }
  EE-MAT-0810: { state: passed, fingerprint: 5b51a125c79c, first: agreed, ids: [ 810 ] }
  EE-MAT-0811: { state: passed, fingerprint: 884abdc6a7c1, first: agreed, ids: [ 811 ] }
  EE-MAT-0812: { state: passed, fingerprint: ed4d2ee36ab7, first: agreed, ids: [ 812 ] }
  EE-MAT-0813: { state: passed, fingerprint: 0f6a4aaa983f, first: agreed, ids: [ 813 ] }
  EE-MAT-0901: { state: passed, fingerprint: 9f0782c57e62, first: agreed, ids: [ 901, 902, 903 ] }
  EE-MAT-0904: { state: passed, fingerprint: d8d7e9f19c4e, first: agreed, ids: [ 904, 905, 906 ] }
  EE-MAT-0907: { state: passed, fingerprint: 930714efb19b, first: agreed, ids: [ 907 ] }
  EE-MAT-0908: { state: passed, fingerprint: 5f243f0ff98d, first: agreed, ids: [ 908 ] }
  EE-MAT-0909: { state: passed, fingerprint: ab5c8c7cfca0, first: agreed, ids: [ 909 ] }
  EE-MAT-0910: { state: passed, fingerprint: 24a0afc4a086, first: agreed, ids: [ 910 ] }
  EE-MAT-0911: { state: passed, fingerprint: 2d5e25bc0bea, first: agreed, ids: [ 911 ] }
  EE-MAT-0912: { state: passed, fingerprint: bb7b8ad16d8c, first: agreed, ids: [ 912 ] }
  EE-MAT-0913: { state: passed, fingerprint: 190e5c3254fe, first: agreed, ids: [ 913 ] }
  EE-MAT-0914: { state: passed, fingerprint: 9d40683aaab3, first: agreed, ids: [ 914 ] }
  EE-MAT-1001: { state: passed, fingerprint: e45f3fe47c5c, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-MAT-1004: { state: passed, fingerprint: 37026d1ce912, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-MAT-1007: { state: passed, fingerprint: e2ace3a1bfd2, first: agreed, ids: [ 1007 ], caught: "the explanation says an animal keeps all the methylmercury it eats, but some is excreted" }
  EE-MAT-1008: { state: passed, fingerprint: 8c4f6a5b81a6, first: agreed, ids: [ 1008 ] }
  EE-MAT-1009: { state: passed, fingerprint: d4e1e30de0be, first: agreed, ids: [ 1009 ] }
  EE-MAT-1010: { state: passed, fingerprint: d7469a79a51b, first: agreed, ids: [ 1010 ] }
  EE-MAT-1011: { state: passed, fingerprint: fcd852993e7a, first: agreed, ids: [ 1011 ] }
  EE-MAT-1012: { state: passed, fingerprint: f42adf8b12fa, first: agreed, ids: [ 1012 ] }
  EE-MAT-1101: { state: passed, fingerprint: 2303d45b2859, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-MAT-1104: { state: passed, fingerprint: 85bc0d7c2c3f, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-MAT-1107: { state: passed, fingerprint: 2e537b8dbf2d, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-MAT-1110: { state: passed, fingerprint: e6824f68edd7, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-MAT-1113: { state: passed, fingerprint: efddf5b0acb1, first: agreed, ids: [ 1113 ] }
  EE-MAT-1114: { state: passed, fingerprint: 76a7d19a454a, first: agreed, ids: [ 1114 ] }
  EE-MAT-1115: { state: passed, fingerprint: 237a138a6aed, first: agreed, ids: [ 1115 ], caught: "second defensible choice: some recirculated NO is destroyed by reburning, and the stem does not ask for the main effect" }
  EE-MAT-1116: { state: passed, fingerprint: 69b72d0bccf3, first: agreed, ids: [ 1116 ] }
  EE-MAT-1201: { state: passed, fingerprint: d1538ed94ec0, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-MAT-1204: { state: passed, fingerprint: 9a426c05f7b5, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-MAT-1207: { state: passed, fingerprint: 95f036aa6a3e, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-MAT-1210: { state: passed, fingerprint: 1441b3377cdf, first: agreed, ids: [ 1210 ] }
  EE-MAT-1211: { state: passed, fingerprint: 7eea106cf920, first: agreed, ids: [ 1211 ] }
  EE-MAT-1212: { state: passed, fingerprint: 39a22a338c94, first: agreed, ids: [ 1212 ] }
  EE-MAT-1213: { state: passed, fingerprint: 4e6533541ecb, first: agreed, ids: [ 1213 ] }
  EE-MAT-1214: { state: passed, fingerprint: 88431b9a49c4, first: agreed, ids: [ 1214 ], caught: "Cryptosporidium forms oocysts, not cysts" }
  EE-MAT-1215: { state: passed, fingerprint: d13adef4e3a9, first: agreed, ids: [ 1215 ] }
  EE-MAT-1301: { state: passed, fingerprint: 322b99e1fe0f, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-MAT-1304: { state: passed, fingerprint: d230d9505965, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-MAT-1307: { state: passed, fingerprint: 499d764b2688, first: agreed, ids: [ 1307 ] }
  EE-MAT-1308: { state: passed, fingerprint: 07fa24538637, first: agreed, ids: [ 1308 ] }
  EE-MAT-1309: { state: passed, fingerprint: 76bfc71ec9c5, first: agreed, ids: [ 1309 ], caught: "a wrong choice can be argued: in a semi-aerobic landfill the same gravel and pipes feed air to the waste" }
  EE-MAT-1310: { state: passed, fingerprint: 9a4da46ed464, first: agreed, ids: [ 1310 ] }
  EE-MAT-1311: { state: passed, fingerprint: a19244c07c3e, first: agreed, ids: [ 1311 ] }
  EE-MAT-1312: { state: passed, fingerprint: c43252dde425, first: agreed, ids: [ 1312 ], caught: "three strawmen: the key is the only stage before work on the ground begins" }
  EE-MAT-1313: { state: passed, fingerprint: b182ecd60221, first: agreed, ids: [ 1313 ] }
