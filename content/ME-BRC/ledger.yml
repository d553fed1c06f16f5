# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 1005, 1006, 1007 ]
problems:
  ME-BRC-0101: { state: passed, fingerprint: e801641c07f8, first: agreed, ids: [ 101 ] }
  ME-BRC-0102: { state: passed, fingerprint: 2cdf4cab9253, first: agreed, ids: [ 102 ] }
  ME-BRC-0103: { state: passed, fingerprint: 1e23c656b476, first: agreed, ids: [ 103 ], caught: The explanation calls any load that runs for hours continuous; the definition needs three hours or more. }
  ME-BRC-0104: { state: passed, fingerprint: 06da749a02d8, first: agreed, ids: [ 104 ] }
  ME-BRC-0105: { state: passed, fingerprint: c0b9e0310c21, first: agreed, ids: [ 105 ] }
  ME-BRC-0106: { state: passed, fingerprint: a221c6368789, first: agreed, ids: [ 106 ] }
  ME-BRC-0108: { state: passed, fingerprint: 3c311f9d2f93, first: agreed, ids: [ 108 ], caught: "Three strawmen: the key is the only reason that anyone could believe." }
  ME-BRC-0109: { state: passed, fingerprint: d20bea364d2c, first: agreed, ids: [ 109, 110, 111 ] }
  ME-BRC-0112: { state: passed, fingerprint: 38ed03ca0ee0, first: agreed, ids: [ 112, 113, 114 ] }
  ME-BRC-0201: { state: passed, fingerprint: 1afe03f2ef43, first: agreed, ids: [ 201 ] }
  ME-BRC-0202: { state: passed, fingerprint: e8fa65786343, first: agreed, ids: [ 202 ] }
  ME-BRC-0203: { state: passed, fingerprint: eeae0e6360ea, first: agreed, ids: [ 203 ] }
  ME-BRC-0204: { state: passed, fingerprint: 12efc23b40c6, first: agreed, ids: [ 204 ] }
  ME-BRC-0205: { state: passed, fingerprint: 0c831d0951b2, first: agreed, ids: [ 205 ] }
  ME-BRC-0206: { state: passed, fingerprint: 8d912b493398, first: agreed, ids: [ 206 ] }
  ME-BRC-0207: { state: passed, fingerprint: 5eead1123614, first: agreed, ids: [ 207 ] }
  ME-BRC-0208: { state: passed, fingerprint: ffd4e5369d14, first: agreed, ids: [ 208 ] }
  ME-BRC-0209: { state: passed, fingerprint: bdf00abc8e5f, first: agreed, ids: [ 209 ] }
  ME-BRC-0210: { state: passed, fingerprint: 88d39262fd24, first: agreed, ids: [ 210 ] }
  ME-BRC-0211: { state: passed, fingerprint: 8bcc2f92f733, first: agreed, ids: [ 211 ] }
  ME-BRC-0301: { state: passed, fingerprint: 677665917c98, first: agreed, ids: [ 301 ] }
  ME-BRC-0302: { state: passed, fingerprint: b359a886b072, first: agreed, ids: [ 302, 303, 304 ], caught: "The source cites the PEC, but the key rests on the NEC rule that wall space runs around corners." }
  ME-BRC-0305: { state: passed, fingerprint: e3c518480ae3, first: agreed, ids: [ 305, 306, 307 ] }
  ME-BRC-0308: { state: passed, fingerprint: 8d5ac558fdb4, first: agreed, ids: [ 308 ] }
  ME-BRC-0309: { state: passed, fingerprint: 95ee2f36d89b, first: agreed, ids: [ 309 ] }
  ME-BRC-0310: { state: passed, fingerprint: 62313b569010, first: agreed, ids: [ 310 ] }
  ME-BRC-0311: { state: passed, fingerprint: cf5ebed52b87, first: agreed, ids: [ 311 ] }
  ME-BRC-0312: { state: passed, fingerprint: 0ed267ef261e, first: agreed, ids: [ 312 ] }
  ME-BRC-0313: { state: passed, fingerprint: 8925a20b12d4, first: agreed, ids: [ 313 ] }
  ME-BRC-0401: { state: passed, fingerprint: 4711f1079cd1, first: agreed, ids: [ 401 ] }
  ME-BRC-0402: { state: passed, fingerprint: 528b1d64bdc8, first: agreed, ids: [ 402 ] }
  ME-BRC-0403: { state: passed, fingerprint: e262e34a0c5c, first: agreed, ids: [ 403 ] }
  ME-BRC-0404: { state: passed, fingerprint: 7ba9ed33472f, first: agreed, ids: [ 404 ] }
  ME-BRC-0405: { state: passed, fingerprint: ab7dc9ec548c, first: agreed, ids: [ 405 ] }
  ME-BRC-0406: { state: passed, fingerprint: e7fbd0a94d2d, first: agreed, ids: [ 406 ] }
  ME-BRC-0407: { state: passed, fingerprint: 622448c971e8, first: agreed, ids: [ 407 ] }
  ME-BRC-0501: { state: passed, fingerprint: f34d3ff0b7df, first: agreed, ids: [ 501 ] }
  ME-BRC-0503: { state: passed, fingerprint: 060aa04f0215, first: agreed, ids: [ 503 ] }
  ME-BRC-0505: { state: passed, fingerprint: 3a6f6acfd064, first: agreed, ids: [ 505 ] }
  ME-BRC-0506: { state: passed, fingerprint: 1b5d2608f0fb, first: agreed, ids: [ 506 ] }
  ME-BRC-0507: { state: passed, fingerprint: de7e7af26dc9, first: agreed, ids: [ 507 ] }
  ME-BRC-0508: { state: passed, fingerprint: 8d50fd4c3694, first: agreed, ids: [ 508, 509, 510 ] }
  ME-BRC-0511: { state: passed, fingerprint: 6452c487aa28, first: agreed, ids: [ 511, 512, 513 ] }
  ME-BRC-0514: { state: passed, fingerprint: 635f11b5918c, first: agreed, ids: [ 514, 515, 516 ] }
  ME-BRC-0517: { state: passed, fingerprint: e82228874bcc, first: agreed, ids: [ 517 ] }
  ME-BRC-0601: { state: passed, fingerprint: bc7b192cb3d5, first: agreed, ids: [ 601 ] }
  ME-BRC-0602: { state: passed, fingerprint: ffc6efe28886, first: agreed, ids: [ 602 ] }
  ME-BRC-0603: { state: passed, fingerprint: 7db0b89fe701, first: agreed, ids: [ 603, 604, 605 ], caught: "The source cites PEC 2017, but the key rests on the NEC rule that leaves out open porches." }
  ME-BRC-0606: { state: passed, fingerprint: 7ffdd6f113d5, first: agreed, ids: [ 606, 607, 608 ] }
  ME-BRC-0609: { state: passed, fingerprint: 923fc1ac9382, first: agreed, ids: [ 609 ], caught: "The source cites PEC 2017 alone, but counting by mounting strap comes from the NEC." }
  ME-BRC-0610: { state: passed, fingerprint: c2d669e8a5e8, first: agreed, ids: [ 610 ] }
  ME-BRC-0611: { state: passed, fingerprint: 5aa62fac3633, first: agreed, ids: [ 611, 612, 613 ], caught: "A fixed heater is called noncontinuous, but fixed space, process and storage water heaters count at 125%." }
  ME-BRC-0614: { state: passed, fingerprint: 04515b7d71e3, first: agreed, ids: [ 614, 615, 616 ] }
  ME-BRC-0617: { state: passed, fingerprint: 99088c06ca97, first: agreed, ids: [ 617, 618, 619 ] }
  ME-BRC-0620: { state: passed, fingerprint: 3de7ee4fa903, first: agreed, ids: [ 620, 621, 622 ], caught: The stem does not clearly say to round each track by itself; adding the lengths first gives an offered wrong choice. }
  ME-BRC-0701: { state: passed, fingerprint: cd59523756b6, first: agreed, ids: [ 701 ] }
  ME-BRC-0702: { state: passed, fingerprint: b5664950bab6, first: agreed, ids: [ 702 ] }
  ME-BRC-0703: { state: passed, fingerprint: 2d73bcdb0e2f, first: agreed, ids: [ 703, 704, 705 ] }
  ME-BRC-0706: { state: passed, fingerprint: 69b487a77e2d, first: agreed, ids: [ 706, 707, 708 ] }
  ME-BRC-0709: { state: passed, fingerprint: 8f0b5f94302d, first: agreed, ids: [ 709, 710, 711 ] }
  ME-BRC-0712: { state: passed, fingerprint: a2d60de06c3a, first: agreed, ids: [ 712, 713, 714 ] }
  ME-BRC-0715: { state: passed, fingerprint: eca9b2f27e46, first: agreed, ids: [ 715, 716, 717 ] }
  ME-BRC-0718: { state: passed, fingerprint: 0b7ce794936b, first: agreed, ids: [ 718, 719, 720 ] }
  ME-BRC-0721: { state: passed, fingerprint: 0eec6d5808d2, first: agreed, ids: [ 721, 722, 723 ] }
  ME-BRC-0724: { state: disputed, fingerprint: 2da37cf72deb, first: agreed, ids: [], caught: "Skipping the floor-area check gives the key in every case, which leaves the same method as 706." }
  ME-BRC-0801: { state: passed, fingerprint: a69f5bdb9a19, first: agreed, ids: [ 801 ] }
  ME-BRC-0802: { state: passed, fingerprint: d46765e34340, first: agreed, ids: [ 802, 803, 804 ] }
  ME-BRC-0805: { state: passed, fingerprint: bbb911f53841, first: agreed, ids: [ 805, 806, 807 ] }
  ME-BRC-0808: { state: passed, fingerprint: bd1bb918d44a, first: agreed, ids: [ 808 ] }
  ME-BRC-0809: { state: passed, fingerprint: 9f17a3eccc6c, first: agreed, ids: [ 809, 810, 811 ] }
  ME-BRC-0812: { state: passed, fingerprint: f75f344047fd, first: agreed, ids: [ 812 ] }
  ME-BRC-0813: { state: passed, fingerprint: 28df232615d5, first: agreed, ids: [ 813, 814, 815 ] }
  ME-BRC-0816: { state: passed, fingerprint: 5f5a3655be6c, first: agreed, ids: [ 816, 817, 818 ], caught: "The explanation gives the 75% factor to heaters in general, but space heaters are excluded." }
  ME-BRC-0819: { state: passed, fingerprint: 187e6d6ccc7e, first: agreed, ids: [ 819, 820, 821 ] }
  ME-BRC-0822: { state: passed, fingerprint: 6890ff759b32, first: agreed, ids: [ 822, 823, 824 ] }
  ME-BRC-0901: { state: passed, fingerprint: dc3d026717ee, first: agreed, ids: [ 901 ] }
  ME-BRC-0902: { state: passed, fingerprint: a3f0619100f8, first: agreed, ids: [ 902, 903, 904 ] }
  ME-BRC-0905: { state: passed, fingerprint: 3bcd18a0583b, first: agreed, ids: [ 905, 906, 907 ] }
  ME-BRC-0908: { state: passed, fingerprint: 9b074772b824, first: agreed, ids: [ 908, 909, 910 ] }
  ME-BRC-0914: { state: passed, fingerprint: 439355e0410f, first: agreed, ids: [ 914 ] }
  ME-BRC-0915: { state: passed, fingerprint: 7852d9fc63f8, first: agreed, ids: [ 915 ] }
  ME-BRC-0916: { state: disputed, fingerprint: f60932d6fb65, first: agreed, ids: [], caught: "Three strawmen: the key is the only choice that has to do with sizing." }
  ME-BRC-1001: { state: passed, fingerprint: b1b0de43885f, first: agreed, ids: [ 1001 ] }
  ME-BRC-1002: { state: passed, fingerprint: 5d9a3c8460cc, first: agreed, ids: [ 1002, 1003, 1004 ], caught: "The first case works out to 39.7 m, but rounding twice keys 39.8 m." }
  ME-BRC-1005: { state: passed, fingerprint: 825519e29b79, first: agreed, ids: [ 1005, 1006, 1007 ] }
  ME-BRC-1008: { state: passed, fingerprint: 17143bb1eb60, first: agreed, ids: [ 1008, 1009, 1010 ] }
  ME-BRC-1011: { state: passed, fingerprint: 4de4781d9de9, first: agreed, ids: [ 1011, 1012, 1013 ] }
  ME-BRC-1014: { state: passed, fingerprint: 08b39bd4526f, first: agreed, ids: [ 1014, 1015, 1016 ] }
  ME-BRC-1017: { state: passed, fingerprint: 6a1feab1b5e5, first: agreed, ids: [ 1017 ] }
  ME-BRC-1018: { state: passed, fingerprint: 93d1b4c64b38, first: agreed, ids: [ 1018 ] }
  ME-BRC-1019: { state: passed, fingerprint: 42f048d7ee3a, first: agreed, ids: [ 1019 ] }
  ME-BRC-1101: { state: passed, fingerprint: 5133bbab5957, first: agreed, ids: [ 1101 ] }
  ME-BRC-1102: { state: passed, fingerprint: 7e03e7113d1a, first: agreed, ids: [ 1102 ] }
  ME-BRC-1103: { state: passed, fingerprint: 3f9276695b1e, first: agreed, ids: [ 1103 ] }
  ME-BRC-1104: { state: passed, fingerprint: b584be5dedc5, first: agreed, ids: [ 1104 ], caught: "The explanation states the 8.0 mm² minimum with no exception, but a limited load on one branch circuit has one." }
  ME-BRC-1105: { state: passed, fingerprint: d01a6ca2f0db, first: agreed, ids: [ 1105, 1106, 1107 ] }
  ME-BRC-1108: { state: passed, fingerprint: 9a37872051de, first: agreed, ids: [ 1108 ] }
  ME-BRC-1109: { state: passed, fingerprint: d2cc55a9a30b, first: agreed, ids: [ 1109 ] }
  ME-BRC-1110: { state: passed, fingerprint: cbebfecef3b6, first: agreed, ids: [ 1110 ] }
  ME-BRC-1111: { state: passed, fingerprint: 46f582a8c81b, first: agreed, ids: [ 1111 ], caught: The key stands out as the only choice that does not use the tree. }
  ME-BRC-1112: { state: passed, fingerprint: 977c1ee8fdd5, first: agreed, ids: [ 1112 ] }
  ME-BRC-1201: { state: passed, fingerprint: 884aac254c8f, first: agreed, ids: [ 1201 ] }
  ME-BRC-1202: { state: passed, fingerprint: 7006442d4179, first: agreed, ids: [ 1202 ] }
  ME-BRC-1203: { state: passed, fingerprint: 76c1f090b336, first: agreed, ids: [ 1203 ] }
  ME-BRC-1204: { state: passed, fingerprint: a714478f707c, first: agreed, ids: [ 1204 ] }
  ME-BRC-1205: { state: passed, fingerprint: 248c9a69e4ee, first: agreed, ids: [ 1205 ] }
  ME-BRC-1206: { state: passed, fingerprint: bb06bfbd2d60, first: agreed, ids: [ 1206 ] }
  ME-BRC-1207: { state: passed, fingerprint: ab137610b4d3, first: agreed, ids: [ 1207 ], caught: "Three strawmen: nobody thinks that solder cannot bond to copper, cannot be taped or slows the meter." }
  ME-BRC-1208: { state: passed, fingerprint: 74a61d2b84f1, first: agreed, ids: [ 1208, 1209, 1210 ] }
  ME-BRC-1301: { state: passed, fingerprint: 30a2e04fc6bc, first: agreed, ids: [ 1301 ] }
  ME-BRC-1302: { state: passed, fingerprint: c21930971bb6, first: agreed, ids: [ 1302 ] }
  ME-BRC-1303: { state: passed, fingerprint: f91a74c0f2e0, first: agreed, ids: [ 1303 ] }
  ME-BRC-1304: { state: passed, fingerprint: 520615a39d5e, first: agreed, ids: [ 1304 ] }
  ME-BRC-1305: { state: passed, fingerprint: 90ef4923774f, first: agreed, ids: [ 1305 ] }
  ME-BRC-1306: { state: passed, fingerprint: 45e6758143e1, first: agreed, ids: [ 1306 ] }
  ME-BRC-1307: { state: passed, fingerprint: 06649096bebe, first: agreed, ids: [ 1307 ], caught: "The stem does not say that the load is noncontinuous, so the 80% choice can be defended." }
  ME-BRC-1308: { state: passed, fingerprint: 4074999f1e90, first: agreed, ids: [ 1308 ] }
  ME-BRC-1309: { state: passed, fingerprint: 3f27a9a3cdc4, first: agreed, ids: [ 1309 ] }
