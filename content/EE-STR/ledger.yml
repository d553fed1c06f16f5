# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-STR-0101: { state: passed, fingerprint: 7c0c1072a615, first: agreed, ids: [ 101, 102, 103 ] }
  EE-STR-0104: { state: passed, fingerprint: 6c9978cb553a, first: agreed, ids: [ 104, 105, 106 ] }
  EE-STR-0107: { state: passed, fingerprint: 1bc202d50cc2, first: agreed, ids: [ 107, 108, 109 ] }
  EE-STR-0110: { state: passed, fingerprint: 3070f6137ef3, first: agreed, ids: [ 110, 111, 112 ] }
  EE-STR-0113: { state: passed, fingerprint: 6eb036d03b66, first: agreed, ids: [ 113, 114, 115 ], caught: "The weakest limit is asked for and the key is the smallest choice in every case, so no working is needed" }
  EE-STR-0116: { state: passed, fingerprint: "688895434e59", first: agreed, ids: [ 116, 117, 118 ] }
  EE-STR-0119: { state: passed, fingerprint: ca0a2cd5441d, first: agreed, ids: [ 119 ] }
  EE-STR-0121: { state: passed, fingerprint: ef852d1f5213, first: agreed, ids: [ 121 ] }
  EE-STR-0122: { state: passed, fingerprint: d73996c2a84b, first: agreed, ids: [ 122 ] }
  EE-STR-0201: { state: passed, fingerprint: 9a8dc11f3690, first: agreed, ids: [ 201, 202, 203 ] }
  EE-STR-0204: { state: passed, fingerprint: "299139626411", first: agreed, ids: [ 204, 205, 206 ] }
  EE-STR-0207: { state: passed, fingerprint: f0fc3ab5ecb4, first: agreed, ids: [ 207, 208, 209 ] }
  EE-STR-0210: { state: passed, fingerprint: 99d4208a063c, first: agreed, ids: [ 210, 211, 212 ] }
  EE-STR-0213: { state: passed, fingerprint: 5a55ea7f50c7, first: agreed, ids: [ 213, 214, 215 ] }
  EE-STR-0216: { state: passed, fingerprint: ed7337ecdbf1, first: agreed, ids: [ 216 ], caught: The key is the only qualified choice and the only one that breaks the shared wording }
  EE-STR-0218: { state: passed, fingerprint: be1a7456079e, first: agreed, ids: [ 218 ] }
  EE-STR-0219: { state: passed, fingerprint: c5212058216b, first: agreed, ids: [ 219 ], caught: "A note says that stored energy falls with the square of the yield strength, which reads as the inverse of the truth" }
  EE-STR-0301: { state: passed, fingerprint: 2cc449d57289, first: agreed, ids: [ 301, 302, 303 ] }
  EE-STR-0304: { state: passed, fingerprint: 694c55ecc36d, first: agreed, ids: [ 304, 305, 306 ] }
  EE-STR-0307: { state: passed, fingerprint: 6ea25e5fe479, first: agreed, ids: [ 307, 308, 309 ], caught: "Stretch governs in every case, so skipping the stress limit always gives the key" }
  EE-STR-0310: { state: passed, fingerprint: 9b24e2e50097, first: agreed, ids: [ 310, 311, 312 ] }
  EE-STR-0313: { state: passed, fingerprint: 847f46fccf59, first: agreed, ids: [ 313, 314, 315 ] }
  EE-STR-0316: { state: passed, fingerprint: 68cbc5b1125d, first: agreed, ids: [ 316 ] }
  EE-STR-0401: { state: passed, fingerprint: b5c244bf0337, first: agreed, ids: [ 401, 402, 403 ] }
  EE-STR-0404: { state: passed, fingerprint: 29c1ff79f6ba, first: agreed, ids: [ 404, 405, 406 ] }
  EE-STR-0407: { state: passed, fingerprint: 1cb7d7f51a98, first: agreed, ids: [ 407, 408, 409 ] }
  EE-STR-0410: { state: passed, fingerprint: 5c0bdad7bc5b, first: agreed, ids: [ 410, 411, 412 ] }
  EE-STR-0413: { state: passed, fingerprint: 087bcdbbba4e, first: agreed, ids: [ 413 ] }
  EE-STR-0414: { state: passed, fingerprint: e91053dceb34, first: agreed, ids: [ 414 ] }
  EE-STR-0415: { state: passed, fingerprint: e900edc73c45, first: agreed, ids: [ 415 ], caught: The note on the triangle reads as saying that the triangle has the redundant bar }
  EE-STR-0416: { state: passed, fingerprint: 5138aa90ea53, first: agreed, ids: [ 416 ], caught: "The stem does not say that the vertical rod yields first; with a long vertical rod, collapse is defensible" }
  EE-STR-0501: { state: passed, fingerprint: 3f42796cbcdc, first: agreed, ids: [ 501, 502, 503 ] }
  EE-STR-0504: { state: passed, fingerprint: 31e15b384c95, first: agreed, ids: [ 504, 505, 506 ] }
  EE-STR-0507: { state: passed, fingerprint: 3ba6475acf37, first: agreed, ids: [ 507, 508, 509 ] }
  EE-STR-0510: { state: passed, fingerprint: 2b573cdd8600, first: agreed, ids: [ 510, 511, 512 ] }
  EE-STR-0513: { state: passed, fingerprint: 7fc745e5aad8, first: agreed, ids: [ 513 ] }
  EE-STR-0514: { state: passed, fingerprint: 09c9473012b5, first: agreed, ids: [ 514 ] }
  EE-STR-0515: { state: passed, fingerprint: 1fc29698dcf8, first: agreed, ids: [ 515 ] }
  EE-STR-0516: { state: passed, fingerprint: 99b83e4a0756, first: agreed, ids: [ 516 ] }
  EE-STR-0601: { state: passed, fingerprint: 7162f088a6e3, first: agreed, ids: [ 601, 602, 603 ] }
  EE-STR-0604: { state: passed, fingerprint: e9ea35cd336b, first: agreed, ids: [ 604, 605, 606 ] }
  EE-STR-0607: { state: passed, fingerprint: d871a4669a64, first: agreed, ids: [ 607, 608, 609 ] }
  EE-STR-0610: { state: passed, fingerprint: e2497be428b9, first: agreed, ids: [ 610, 611, 612 ] }
  EE-STR-0613: { state: passed, fingerprint: 523b2e7a88c0, first: agreed, ids: [ 613, 614, 615 ] }
  EE-STR-0616: { state: passed, fingerprint: 89579bce8f77, first: agreed, ids: [ 616 ] }
  EE-STR-0617: { state: passed, fingerprint: 8ac1b77c9aee, first: agreed, ids: [ 617 ] }
  EE-STR-0618: { state: passed, fingerprint: 12e7036d8e45, first: agreed, ids: [ 618 ] }
  EE-STR-0619: { state: passed, fingerprint: 45c7a930f6ba, first: agreed, ids: [ 619 ] }
  EE-STR-0701: { state: passed, fingerprint: 6c732b2386aa, first: agreed, ids: [ 701, 702, 703 ] }
  EE-STR-0704: { state: passed, fingerprint: 7db22691a376, first: agreed, ids: [ 704, 705, 706 ] }
  EE-STR-0707: { state: passed, fingerprint: c8ecc05bbabe, first: agreed, ids: [ 707, 708, 709 ] }
  EE-STR-0710: { state: passed, fingerprint: 4b35443eb73b, first: agreed, ids: [ 710, 711, 712 ] }
  EE-STR-0713: { state: passed, fingerprint: b48345f59937, first: agreed, ids: [ 713, 714, 715 ] }
  EE-STR-0716: { state: passed, fingerprint: 4d4b2d26cd74, first: agreed, ids: [ 716, 717, 718 ] }
  EE-STR-0719: { state: passed, fingerprint: c26d849c981d, first: agreed, ids: [ 719 ] }
  EE-STR-0720: { state: passed, fingerprint: 45652e158ba3, first: agreed, ids: [ 720 ] }
  EE-STR-0721: { state: passed, fingerprint: e7d7cbc997be, first: agreed, ids: [ 721 ] }
  EE-STR-0801: { state: passed, fingerprint: "595e76088552", first: agreed, ids: [ 801, 802, 803 ] }
  EE-STR-0804: { state: passed, fingerprint: d0c5faee1973, first: agreed, ids: [ 804, 805, 806 ] }
  EE-STR-0807: { state: passed, fingerprint: 404583b15297, first: agreed, ids: [ 807, 808, 809 ] }
  EE-STR-0810: { state: passed, fingerprint: 0ee8b1cf533f, first: agreed, ids: [ 810, 811, 812 ] }
  EE-STR-0813: { state: passed, fingerprint: 0b55f6d23571, first: agreed, ids: [ 813, 814, 815 ] }
  EE-STR-0816: { state: passed, fingerprint: 6e7c7b6dbd4a, first: agreed, ids: [ 816, 817, 818 ] }
  EE-STR-0819: { state: passed, fingerprint: 5fd4908e115e, first: agreed, ids: [ 819 ] }
  EE-STR-0820: { state: passed, fingerprint: fc7fb451412a, first: agreed, ids: [ 820 ] }
  EE-STR-0821: { state: passed, fingerprint: c860675a0a7f, first: agreed, ids: [ 821 ] }
  EE-STR-0901: { state: passed, fingerprint: 45434f180e4f, first: agreed, ids: [ 901, 902, 903 ] }
  EE-STR-0904: { state: passed, fingerprint: 5fff31aad97c, first: agreed, ids: [ 904, 905, 906 ] }
  EE-STR-0907: { state: passed, fingerprint: eacbcdeacd51, first: agreed, ids: [ 907, 908, 909 ] }
  EE-STR-0910: { state: passed, fingerprint: 067c33744c3b, first: agreed, ids: [ 910, 911, 912 ] }
  EE-STR-0913: { state: passed, fingerprint: 4fc066ea7de8, first: agreed, ids: [ 913 ] }
  EE-STR-0914: { state: passed, fingerprint: 96478f597daf, first: agreed, ids: [ 914 ] }
  EE-STR-0915: { state: passed, fingerprint: 39f9cf86860e, first: agreed, ids: [ 915 ] }
  EE-STR-0916: { state: passed, fingerprint: 24e0eeb45da1, first: agreed, ids: [ 916 ] }
  EE-STR-0917: { state: passed, fingerprint: c5782e4f9120, first: agreed, ids: [ 917 ] }
  EE-STR-1001: { state: passed, fingerprint: 807a2413e7f3, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-STR-1004: { state: passed, fingerprint: 7f59caf0ded3, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-STR-1007: { state: passed, fingerprint: 35eb711fe76d, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-STR-1010: { state: passed, fingerprint: bfaea26abc2f, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-STR-1013: { state: passed, fingerprint: ccb3efb78b39, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-STR-1016: { state: passed, fingerprint: 933d37f7f41c, first: agreed, ids: [ 1016 ], caught: "The key is the odd one out beside three percentage rises, and one note is garbled" }
  EE-STR-1017: { state: passed, fingerprint: 3686552ab39e, first: agreed, ids: [ 1017 ] }
  EE-STR-1018: { state: passed, fingerprint: 261c52b5a0aa, first: agreed, ids: [ 1018 ] }
  EE-STR-1019: { state: passed, fingerprint: a2699fe06bb9, first: agreed, ids: [ 1019 ], caught: The explanation words the moment as Pe plus the deflection instead of P times their sum }
  EE-STR-1101: { state: passed, fingerprint: 4c5b66a70045, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-STR-1104: { state: passed, fingerprint: 720750f12772, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-STR-1107: { state: passed, fingerprint: 7f7be2b47e8f, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-STR-1110: { state: passed, fingerprint: bf428bb360db, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-STR-1113: { state: passed, fingerprint: c24ad945c942, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-STR-1116: { state: passed, fingerprint: c9b2b2b16b28, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-STR-1119: { state: passed, fingerprint: a394597426f5, first: agreed, ids: [ 1119 ] }
  EE-STR-1120: { state: passed, fingerprint: 6acd2bd7d048, first: agreed, ids: [ 1120 ] }
  EE-STR-1201: { state: passed, fingerprint: 49b30546451f, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-STR-1204: { state: passed, fingerprint: 1164b2aa7223, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-STR-1207: { state: passed, fingerprint: d2be8366cef4, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-STR-1210: { state: passed, fingerprint: 178f6ce2a08e, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-STR-1213: { state: passed, fingerprint: 1bdefd02c135, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-STR-1216: { state: passed, fingerprint: 867212ac8732, first: agreed, ids: [ 1216 ] }
  EE-STR-1217: { state: passed, fingerprint: 738b91d45808, first: agreed, ids: [ 1217 ] }
  EE-STR-1218: { state: passed, fingerprint: 597b8c31c6a4, first: agreed, ids: [ 1218 ] }
  EE-STR-1301: { state: passed, fingerprint: 81621d9536fb, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-STR-1304: { state: passed, fingerprint: ffbfe0acc64c, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-STR-1307: { state: passed, fingerprint: db19341a2445, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-STR-1310: { state: passed, fingerprint: 72129aaaeea9, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-STR-1313: { state: passed, fingerprint: d2eeedbff4ca, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-STR-1316: { state: passed, fingerprint: 337be2137705, first: agreed, ids: [ 1316 ] }
  EE-STR-1317: { state: passed, fingerprint: 434836aefe6e, first: agreed, ids: [ 1317 ] }
  EE-STR-1318: { state: disputed, fingerprint: d690683bbac0, first: agreed, ids: [], caught: "A sharp shoulder in the stem points at the rounded fillet, and the wrong choices are strawmen" }
  EE-STR-1319: { state: passed, fingerprint: 8c9b1c75a31a, first: agreed, ids: [ 1319 ] }
