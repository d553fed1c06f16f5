# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 1204, 1205, 1206 ]
problems:
  EE-GEO-0101: { state: passed, fingerprint: e12b21126cde, first: agreed, ids: [ 101, 102, 103 ] }
  EE-GEO-0104: { state: passed, fingerprint: f29e554ad2f4, first: agreed, ids: [ 104, 105, 106 ] }
  EE-GEO-0107: { state: disputed, fingerprint: 276a460c85ae, first: agreed, ids: [], caught: "Padding: an intercept of a perpendicular bisector, as in 204, with other nouns." }
  EE-GEO-0110: { state: passed, fingerprint: 4126ff8371fb, first: agreed, ids: [ 110, 111, 112 ] }
  EE-GEO-0113: { state: passed, fingerprint: 8aed9f7ac884, first: agreed, ids: [ 113, 114, 115 ] }
  EE-GEO-0116: { state: passed, fingerprint: 30157b5e1585, first: agreed, ids: [ 116, 117, 118 ] }
  EE-GEO-0119: { state: passed, fingerprint: 03d914a97dc6, first: agreed, ids: [ 119 ] }
  EE-GEO-0120: { state: passed, fingerprint: 40cc778f398a, first: agreed, ids: [ 120 ] }
  EE-GEO-0201: { state: passed, fingerprint: 9310dc8244c4, first: agreed, ids: [ 201, 202, 203 ] }
  EE-GEO-0204: { state: passed, fingerprint: 6c70a2bc16e9, first: agreed, ids: [ 204, 205, 206 ] }
  EE-GEO-0207: { state: passed, fingerprint: b57c2d3faf1a, first: agreed, ids: [ 207, 208, 209 ] }
  EE-GEO-0210: { state: passed, fingerprint: b258dc35953e, first: agreed, ids: [ 210, 211, 212 ] }
  EE-GEO-0213: { state: passed, fingerprint: b50a8b4286de, first: agreed, ids: [ 213, 214, 215 ] }
  EE-GEO-0216: { state: passed, fingerprint: 570bec2db917, first: agreed, ids: [ 216 ] }
  EE-GEO-0217: { state: passed, fingerprint: 450c42cae7e2, first: agreed, ids: [ 217 ] }
  EE-GEO-0218: { state: passed, fingerprint: bf87de411aec, first: agreed, ids: [ 218 ] }
  EE-GEO-0301: { state: passed, fingerprint: 998c820a3d00, first: agreed, ids: [ 301, 302, 303 ] }
  EE-GEO-0304: { state: passed, fingerprint: 7645d34f471f, first: agreed, ids: [ 304, 305, 306 ] }
  EE-GEO-0307: { state: passed, fingerprint: c1393e1975b7, first: agreed, ids: [ 307, 308, 309 ] }
  EE-GEO-0310: { state: passed, fingerprint: ca3e120e85cf, first: agreed, ids: [ 310, 311, 312 ] }
  EE-GEO-0313: { state: passed, fingerprint: e6ace8d83b54, first: agreed, ids: [ 313 ] }
  EE-GEO-0314: { state: passed, fingerprint: 9484960c846e, first: agreed, ids: [ 314 ] }
  EE-GEO-0315: { state: passed, fingerprint: f9be87306646, first: agreed, ids: [ 315 ] }
  EE-GEO-0401: { state: passed, fingerprint: 8570cd15ee64, first: agreed, ids: [ 401, 402, 403 ] }
  EE-GEO-0404: { state: passed, fingerprint: 018337d67627, first: agreed, ids: [ 404, 405, 406 ] }
  EE-GEO-0407: { state: passed, fingerprint: f842598835e7, first: agreed, ids: [ 407, 408, 409 ] }
  EE-GEO-0410: { state: passed, fingerprint: 1a015c3cbdef, first: agreed, ids: [ 410, 411, 412 ] }
  EE-GEO-0413: { state: passed, fingerprint: 4538f80c5771, first: agreed, ids: [ 413, 414, 415 ] }
  EE-GEO-0416: { state: passed, fingerprint: 11b6173b9516, first: agreed, ids: [ 416, 417, 418 ] }
  EE-GEO-0419: { state: passed, fingerprint: fc3fc1e5fdf8, first: agreed, ids: [ 419 ] }
  EE-GEO-0420: { state: passed, fingerprint: e77d9da8da6b, first: agreed, ids: [ 420 ] }
  EE-GEO-0421: { state: passed, fingerprint: a62c73ce5963, first: agreed, ids: [ 421 ] }
  EE-GEO-0501: { state: passed, fingerprint: 746203be42ab, first: agreed, ids: [ 501, 502, 503 ] }
  EE-GEO-0504: { state: passed, fingerprint: 32d7a3b5c2f2, first: agreed, ids: [ 504, 505, 506 ] }
  EE-GEO-0507: { state: passed, fingerprint: 358db9b9625c, first: agreed, ids: [ 507, 508, 509 ], caught: "The figure puts the focus to scale, and only the key is near that height." }
  EE-GEO-0510: { state: passed, fingerprint: 69c48895be18, first: agreed, ids: [ 510, 511, 512 ] }
  EE-GEO-0513: { state: passed, fingerprint: 521149c96ed9, first: agreed, ids: [ 513, 514, 515 ] }
  EE-GEO-0516: { state: passed, fingerprint: 105c520306ea, first: agreed, ids: [ 516, 517, 518 ] }
  EE-GEO-0519: { state: passed, fingerprint: a7a909b93953, first: agreed, ids: [ 519 ] }
  EE-GEO-0520: { state: passed, fingerprint: 799dacdb1cd0, first: agreed, ids: [ 520 ] }
  EE-GEO-0601: { state: passed, fingerprint: 5d35e5f56c96, first: agreed, ids: [ 601, 602, 603 ] }
  EE-GEO-0604: { state: passed, fingerprint: ee10c60f10d7, first: agreed, ids: [ 604, 605, 606 ] }
  EE-GEO-0607: { state: passed, fingerprint: 6c57bbf6884d, first: agreed, ids: [ 607, 608, 609 ], caught: "The figure is nearly to scale for every case, and each wrong choice is plainly too short for it." }
  EE-GEO-0610: { state: passed, fingerprint: 0213ce76acf1, first: agreed, ids: [ 610, 611, 612 ] }
  EE-GEO-0613: { state: passed, fingerprint: c355b462d528, first: agreed, ids: [ 613, 614, 615 ] }
  EE-GEO-0616: { state: passed, fingerprint: "14431724e442", first: agreed, ids: [ 616, 617, 618 ] }
  EE-GEO-0619: { state: passed, fingerprint: 46adac22d0cc, first: agreed, ids: [ 619 ] }
  EE-GEO-0620: { state: passed, fingerprint: 59b0f0e45a2e, first: agreed, ids: [ 620 ] }
  EE-GEO-0621: { state: passed, fingerprint: b28aad00fb27, first: agreed, ids: [ 621 ] }
  EE-GEO-0701: { state: passed, fingerprint: b3bea687b920, first: agreed, ids: [ 701, 702, 703 ] }
  EE-GEO-0704: { state: passed, fingerprint: 806766bd6c69, first: agreed, ids: [ 704, 705, 706 ] }
  EE-GEO-0707: { state: passed, fingerprint: 53dd1b619e74, first: agreed, ids: [ 707, 708, 709 ] }
  EE-GEO-0710: { state: passed, fingerprint: 8fcb4dc60017, first: agreed, ids: [ 710, 711, 712 ] }
  EE-GEO-0713: { state: passed, fingerprint: eb83326c560e, first: agreed, ids: [ 713, 714, 715 ] }
  EE-GEO-0716: { state: passed, fingerprint: 4c4fe294e0ad, first: agreed, ids: [ 716 ] }
  EE-GEO-0717: { state: passed, fingerprint: 3c6b0f5bf3c0, first: agreed, ids: [ 717 ] }
  EE-GEO-0718: { state: passed, fingerprint: 607f778844cf, first: agreed, ids: [ 718 ] }
  EE-GEO-0801: { state: passed, fingerprint: cd4486b775a5, first: agreed, ids: [ 801, 802, 803 ] }
  EE-GEO-0804: { state: passed, fingerprint: f67f8d89985d, first: agreed, ids: [ 804, 805, 806 ], caught: "The figure shows x′ larger than y′, which is true of the key alone in every case." }
  EE-GEO-0807: { state: passed, fingerprint: 21ef17de0172, first: agreed, ids: [ 807, 808, 809 ] }
  EE-GEO-0810: { state: passed, fingerprint: 28cce7e623bd, first: agreed, ids: [ 810, 811, 812 ] }
  EE-GEO-0813: { state: passed, fingerprint: 2c65332172f0, first: agreed, ids: [ 813 ], caught: "The discriminant rule is stated without its degenerate exception, which 814 tests." }
  EE-GEO-0814: { state: passed, fingerprint: afd4d44d85f0, first: agreed, ids: [ 814 ] }
  EE-GEO-0815: { state: passed, fingerprint: c78de52e1268, first: agreed, ids: [ 815 ] }
  EE-GEO-0816: { state: passed, fingerprint: 77c764e677bd, first: agreed, ids: [ 816 ] }
  EE-GEO-0901: { state: passed, fingerprint: 33049daaffd3, first: agreed, ids: [ 901, 902, 903 ] }
  EE-GEO-0904: { state: passed, fingerprint: 30a32e8ce1bf, first: agreed, ids: [ 904, 905, 906 ] }
  EE-GEO-0907: { state: passed, fingerprint: ba206e0c5a22, first: agreed, ids: [ 907 ] }
  EE-GEO-0908: { state: passed, fingerprint: c9627cb27345, first: agreed, ids: [ 908 ] }
  EE-GEO-0909: { state: passed, fingerprint: 9800c7a7e7df, first: agreed, ids: [ 909 ] }
  EE-GEO-0910: { state: passed, fingerprint: cf9616dfe1ec, first: agreed, ids: [ 910 ] }
  EE-GEO-1001: { state: passed, fingerprint: 8a81ce20bf5a, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-GEO-1004: { state: passed, fingerprint: fe46212dab69, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-GEO-1007: { state: passed, fingerprint: d03826e693ac, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-GEO-1010: { state: passed, fingerprint: 81041ca9b70b, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-GEO-1013: { state: passed, fingerprint: bf90f60f8b6d, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-GEO-1016: { state: passed, fingerprint: b1c21f079ee9, first: agreed, ids: [ 1016 ] }
  EE-GEO-1017: { state: passed, fingerprint: c2ea00a63797, first: agreed, ids: [ 1017 ] }
  EE-GEO-1018: { state: passed, fingerprint: 958103a0e14f, first: agreed, ids: [ 1018 ], caught: "Symmetry does not follow from r being greatest at 90°, and the loop rule needs positive a and b." }
  EE-GEO-1019: { state: passed, fingerprint: a0c16e0f547e, first: agreed, ids: [ 1019 ] }
  EE-GEO-1101: { state: passed, fingerprint: 8602a262f03a, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-GEO-1104: { state: passed, fingerprint: 10ceeb68d588, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-GEO-1107: { state: passed, fingerprint: 57dd4fff3a0e, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-GEO-1110: { state: passed, fingerprint: cfbecb707d6d, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-GEO-1113: { state: passed, fingerprint: a26285341e5f, first: agreed, ids: [ 1113 ], caught: A note says an ellipse needs the same angle; the same frequency with a phase shift also gives one. }
  EE-GEO-1114: { state: passed, fingerprint: a56b0dbcb104, first: agreed, ids: [ 1114 ] }
  EE-GEO-1201: { state: passed, fingerprint: d5f9bdff9c31, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-GEO-1204: { state: passed, fingerprint: 233aa8f428ee, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-GEO-1207: { state: passed, fingerprint: eaa37d36b163, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-GEO-1210: { state: passed, fingerprint: 3e5d061a0b8e, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-GEO-1213: { state: passed, fingerprint: 7ffd231dd18c, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-GEO-1216: { state: passed, fingerprint: bf5c1f29c602, first: agreed, ids: [ 1216 ] }
  EE-GEO-1217: { state: passed, fingerprint: d6efc97fd120, first: agreed, ids: [ 1217 ] }
  EE-GEO-1301: { state: passed, fingerprint: 0b09ea4aa3c9, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-GEO-1304: { state: passed, fingerprint: 2889d94c5f79, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-GEO-1307: { state: passed, fingerprint: 575411d5379b, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-GEO-1310: { state: passed, fingerprint: caa58a36ee03, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-GEO-1313: { state: passed, fingerprint: 172bad9945e6, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-GEO-1316: { state: passed, fingerprint: a634b0e3ff13, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-GEO-1319: { state: passed, fingerprint: e0c54dabd3c4, first: agreed, ids: [ 1319 ] }
  EE-GEO-1320: { state: passed, fingerprint: 7618719e7a5d, first: agreed, ids: [ 1320 ] }
  EE-GEO-1401: { state: passed, fingerprint: 4404136101c2, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-GEO-1404: { state: passed, fingerprint: f88ee9a6f6f1, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-GEO-1407: { state: passed, fingerprint: 4af4bcca7d12, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-GEO-1410: { state: passed, fingerprint: 568711f54868, first: agreed, ids: [ 1410 ] }
  EE-GEO-1411: { state: passed, fingerprint: 64e022c774a6, first: agreed, ids: [ 1411 ] }
  EE-GEO-1412: { state: passed, fingerprint: 8a3fa3697b56, first: agreed, ids: [ 1412 ] }
  EE-GEO-1413: { state: passed, fingerprint: 04e42358ad41, first: agreed, ids: [ 1413 ] }
