# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 602, 603, 604, 1006 ]
problems:
  ME-GEN-0101: { state: passed, fingerprint: c66a17f9f89e, first: agreed, ids: [ 101 ] }
  ME-GEN-0102: { state: passed, fingerprint: "0703712e0339", first: agreed, ids: [ 102 ] }
  ME-GEN-0103: { state: passed, fingerprint: 209a9ca7c061, first: agreed, ids: [ 103 ] }
  ME-GEN-0104: { state: passed, fingerprint: 31ebf56abdce, first: agreed, ids: [ 104 ] }
  ME-GEN-0105: { state: passed, fingerprint: 001737327ded, first: agreed, ids: [ 105 ] }
  ME-GEN-0106: { state: passed, fingerprint: 96f696662beb, first: agreed, ids: [ 106 ] }
  ME-GEN-0107: { state: passed, fingerprint: 38694af25fe2, first: agreed, ids: [ 107 ], caught: the key is the one horizontal choice and echoes the stem }
  ME-GEN-0108: { state: passed, fingerprint: d8a72c9e6881, first: agreed, ids: [ 108 ] }
  ME-GEN-0201: { state: passed, fingerprint: ec0cbb1108ac, first: agreed, ids: [ 201 ] }
  ME-GEN-0202: { state: passed, fingerprint: 2106fce44e06, first: agreed, ids: [ 202 ] }
  ME-GEN-0203: { state: passed, fingerprint: f18111ef87a2, first: agreed, ids: [ 203 ] }
  ME-GEN-0204: { state: passed, fingerprint: 482e6fbf4d2b, first: agreed, ids: [ 204 ] }
  ME-GEN-0205: { state: passed, fingerprint: 11510d63c4f7, first: agreed, ids: [ 205 ] }
  ME-GEN-0206: { state: passed, fingerprint: b03e5172bbab, first: agreed, ids: [ 206 ] }
  ME-GEN-0207: { state: passed, fingerprint: 72291f249fe2, first: agreed, ids: [ 207 ] }
  ME-GEN-0208: { state: passed, fingerprint: 1ba7933040f8, first: agreed, ids: [ 208 ] }
  ME-GEN-0301: { state: passed, fingerprint: 3da9c6e7c028, first: agreed, ids: [ 301 ] }
  ME-GEN-0302: { state: passed, fingerprint: 150b7b6b2f24, first: agreed, ids: [ 302 ] }
  ME-GEN-0303: { state: passed, fingerprint: f04e4d7aeb4f, first: agreed, ids: [ 303 ], caught: "the key is the one choice with the word load, echoing overload" }
  ME-GEN-0304: { state: passed, fingerprint: c09ed9285c2f, first: agreed, ids: [ 304 ] }
  ME-GEN-0305: { state: passed, fingerprint: 93a85e4f3df3, first: agreed, ids: [ 305 ] }
  ME-GEN-0306: { state: passed, fingerprint: 8c1198596c30, first: agreed, ids: [ 306 ] }
  ME-GEN-0307: { state: passed, fingerprint: fe6f6b09384a, first: agreed, ids: [ 307 ] }
  ME-GEN-0308: { state: passed, fingerprint: fe1214f34baf, first: agreed, ids: [ 308 ] }
  ME-GEN-0309: { state: passed, fingerprint: 3974bdbe3577, first: agreed, ids: [ 309 ] }
  ME-GEN-0401: { state: passed, fingerprint: d0ab1d9c31c7, first: agreed, ids: [ 401 ] }
  ME-GEN-0402: { state: passed, fingerprint: ed10f2f46430, first: agreed, ids: [ 402 ] }
  ME-GEN-0403: { state: passed, fingerprint: e9913d6febc1, first: agreed, ids: [ 403 ] }
  ME-GEN-0404: { state: passed, fingerprint: f156ed1c1460, first: agreed, ids: [ 404 ] }
  ME-GEN-0405: { state: passed, fingerprint: e91a6ac194d8, first: agreed, ids: [ 405 ] }
  ME-GEN-0406: { state: passed, fingerprint: 39f4d6a654f0, first: agreed, ids: [ 406 ] }
  ME-GEN-0407: { state: passed, fingerprint: 60b489321776, first: agreed, ids: [ 407 ] }
  ME-GEN-0408: { state: passed, fingerprint: 95f9f7f81c62, first: agreed, ids: [ 408 ] }
  ME-GEN-0501: { state: passed, fingerprint: d513dd64f7ce, first: agreed, ids: [ 501 ] }
  ME-GEN-0502: { state: passed, fingerprint: b1c43c3cdd08, first: agreed, ids: [ 502 ] }
  ME-GEN-0503: { state: passed, fingerprint: fe28c3105675, first: agreed, ids: [ 503 ], caught: 'the key is the one careful choice, marked by "as the maker directs"' }
  ME-GEN-0504: { state: passed, fingerprint: 340b694feaae, first: agreed, ids: [ 504 ], caught: "the key is the one qualified choice, among three strawmen" }
  ME-GEN-0505: { state: passed, fingerprint: e0d693aaf322, first: agreed, ids: [ 505 ], caught: the key repeats the stem and is true by its own wording }
  ME-GEN-0506: { state: passed, fingerprint: 8935bb62f1e5, first: agreed, ids: [ 506 ] }
  ME-GEN-0507: { state: passed, fingerprint: 4a3f987b6264, first: agreed, ids: [ 507 ] }
  ME-GEN-0508: { state: passed, fingerprint: a60023043915, first: agreed, ids: [ 508 ] }
  ME-GEN-0509: { state: passed, fingerprint: 80d183d5cc76, first: agreed, ids: [ 509 ] }
  ME-GEN-0510: { state: passed, fingerprint: cde9f84a1bec, first: agreed, ids: [ 510 ] }
  ME-GEN-0601: { state: passed, fingerprint: e398f6e23089, first: agreed, ids: [ 601 ] }
  ME-GEN-0602: { state: passed, fingerprint: cc491629527e, first: agreed, ids: [ 602, 603, 604 ] }
  ME-GEN-0605: { state: passed, fingerprint: 49e88bf5ce2d, first: agreed, ids: [ 605 ] }
  ME-GEN-0606: { state: passed, fingerprint: ad58dc8dea5a, first: agreed, ids: [ 606 ] }
  ME-GEN-0607: { state: passed, fingerprint: dc584575a2b5, first: agreed, ids: [ 607 ] }
  ME-GEN-0608: { state: passed, fingerprint: 48bd8ace2447, first: agreed, ids: [ 608 ] }
  ME-GEN-0701: { state: passed, fingerprint: bb2b9c2eaf13, first: agreed, ids: [ 701 ] }
  ME-GEN-0702: { state: passed, fingerprint: e650ba894181, first: agreed, ids: [ 702 ] }
  ME-GEN-0703: { state: passed, fingerprint: 58e7cbb44871, first: agreed, ids: [ 703 ] }
  ME-GEN-0704: { state: passed, fingerprint: bacd4cda6815, first: agreed, ids: [ 704 ], caught: "the key states its own success, among three strawmen" }
  ME-GEN-0705: { state: passed, fingerprint: 96516f1b778f, first: agreed, ids: [ 705 ] }
  ME-GEN-0706: { state: disputed, fingerprint: 1fab64a8fb36, first: agreed, ids: [], caught: "three strawmen, and the same idea of a barrier as 704" }
  ME-GEN-0707: { state: passed, fingerprint: 6d57182072f5, first: agreed, ids: [ 707 ] }
  ME-GEN-0708: { state: disputed, fingerprint: e0e54693c60d, first: agreed, ids: [], caught: trivial; each wrong choice carries an excuse and the key does not }
  ME-GEN-0801: { state: passed, fingerprint: 4ebbf0fcc611, first: agreed, ids: [ 801 ] }
  ME-GEN-0802: { state: passed, fingerprint: 4e375818256f, first: agreed, ids: [ 802 ] }
  ME-GEN-0803: { state: passed, fingerprint: 81668599d92d, first: agreed, ids: [ 803, 804, 805 ] }
  ME-GEN-0806: { state: passed, fingerprint: eb866f85f64b, first: agreed, ids: [ 806 ], caught: 'a note uses "just when" for "only when", which a second-language reader misreads' }
  ME-GEN-0807: { state: passed, fingerprint: 970f56e7cf0e, first: agreed, ids: [ 807 ] }
  ME-GEN-0808: { state: passed, fingerprint: 91238cc5e6be, first: agreed, ids: [ 808 ] }
  ME-GEN-0809: { state: passed, fingerprint: c1843eeb5e27, first: agreed, ids: [ 809 ] }
  ME-GEN-0810: { state: passed, fingerprint: 29ca56fff28c, first: agreed, ids: [ 810 ], caught: the ceiling must have removable panels to be allowed there; a note uses "just when" for "only when" }
  ME-GEN-0811: { state: passed, fingerprint: bcf71676cfe1, first: agreed, ids: [ 811 ], caught: "the explanation allows one door for an unobstructed way out, which the clear aisle drawn seems to meet; the rule rests on the NEC" }
  ME-GEN-0812: { state: passed, fingerprint: 590ce6d30de0, first: agreed, ids: [ 812 ] }
  ME-GEN-0901: { state: passed, fingerprint: 7dc3b4e864e0, first: agreed, ids: [ 901 ] }
  ME-GEN-0902: { state: passed, fingerprint: c5af973bd380, first: agreed, ids: [ 902 ] }
  ME-GEN-0903: { state: passed, fingerprint: 84d4ce0d6fc2, first: agreed, ids: [ 903 ], caught: the key is the one generic action and needs no knowledge of the symbol }
  ME-GEN-0904: { state: passed, fingerprint: e0fc1292627d, first: agreed, ids: [ 904 ] }
  ME-GEN-0905: { state: passed, fingerprint: a107c0855c37, first: agreed, ids: [ 905 ] }
  ME-GEN-0906: { state: passed, fingerprint: df5b13b5c5a8, first: agreed, ids: [ 906 ] }
  ME-GEN-0907: { state: passed, fingerprint: f5824fb4dcc9, first: agreed, ids: [ 907 ] }
  ME-GEN-0908: { state: passed, fingerprint: 0276e156c358, first: agreed, ids: [ 908 ], caught: "the stem does not say that the usual abbreviations apply, so water pump can be argued" }
  ME-GEN-0909: { state: passed, fingerprint: 1360a1e90856, first: agreed, ids: [ 909 ], caught: "says any small letter after S gives the kind of switch, but lower-case letters name the lights controlled" }
  ME-GEN-1001: { state: passed, fingerprint: 5fd4419d6fc6, first: agreed, ids: [ 1001 ], caught: "the label also reads as panel LP-1, circuit 3; two circuits are drawn as a two-wire run; a three-wire circuit can be argued" }
  ME-GEN-1002: { state: passed, fingerprint: 08720a102afe, first: agreed, ids: [ 1002 ] }
  ME-GEN-1003: { state: passed, fingerprint: 3f600b6fb5e2, first: agreed, ids: [ 1003 ] }
  ME-GEN-1004: { state: passed, fingerprint: d2cb0586d9bf, first: agreed, ids: [ 1004 ] }
  ME-GEN-1005: { state: passed, fingerprint: bd791d88e06c, first: agreed, ids: [ 1005 ] }
  ME-GEN-1006: { state: passed, fingerprint: 91149880d66a, first: agreed, ids: [ 1006 ] }
  ME-GEN-1007: { state: passed, fingerprint: cf92e5d03781, first: agreed, ids: [ 1007 ] }
  ME-GEN-1008: { state: passed, fingerprint: 194c1a842c0b, first: agreed, ids: [ 1008 ] }
  ME-GEN-1101: { state: passed, fingerprint: bc8e86a40f7d, first: agreed, ids: [ 1101 ] }
  ME-GEN-1102: { state: passed, fingerprint: 406f441e0852, first: agreed, ids: [ 1102 ] }
  ME-GEN-1103: { state: passed, fingerprint: de8b217e2bd8, first: agreed, ids: [ 1103 ] }
  ME-GEN-1104: { state: passed, fingerprint: e6613b909136, first: agreed, ids: [ 1104 ] }
  ME-GEN-1105: { state: passed, fingerprint: cf90b6336d76, first: agreed, ids: [ 1105 ] }
  ME-GEN-1106: { state: passed, fingerprint: bb52f82d2af0, first: agreed, ids: [ 1106 ] }
  ME-GEN-1107: { state: passed, fingerprint: 00e58c462bec, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-GEN-1110: { state: passed, fingerprint: 17d82a4f2e04, first: agreed, ids: [ 1110 ] }
  ME-GEN-1201: { state: passed, fingerprint: 40e52c076e69, first: agreed, ids: [ 1201 ] }
  ME-GEN-1202: { state: passed, fingerprint: 7c51a3b3199b, first: agreed, ids: [ 1202 ] }
  ME-GEN-1203: { state: disputed, fingerprint: e957acfdc709, first: agreed, ids: [], caught: trivial; the key repeats the stem word for word }
  ME-GEN-1204: { state: passed, fingerprint: b534f644b35f, first: agreed, ids: [ 1204 ], caught: 'the explanation uses "just where" for "only where", which changes the advice' }
  ME-GEN-1205: { state: passed, fingerprint: acd02f2eee7c, first: agreed, ids: [ 1205 ] }
  ME-GEN-1206: { state: passed, fingerprint: df8d38f22aa7, first: agreed, ids: [ 1206 ] }
  ME-GEN-1207: { state: passed, fingerprint: f680651cb811, first: agreed, ids: [ 1207 ] }
  ME-GEN-1208: { state: passed, fingerprint: 46f3d110bb13, first: agreed, ids: [ 1208 ] }
  ME-GEN-1209: { state: passed, fingerprint: b8219f14b8ca, first: agreed, ids: [ 1209, 1210, 1211 ] }
  ME-GEN-1301: { state: passed, fingerprint: 0b08ef1a676f, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-GEN-1304: { state: passed, fingerprint: 1906baa81662, first: agreed, ids: [ 1304, 1305, 1306 ] }
  ME-GEN-1307: { state: passed, fingerprint: befb166de32d, first: agreed, ids: [ 1307, 1308, 1309 ] }
  ME-GEN-1310: { state: passed, fingerprint: 2a9e846a6459, first: agreed, ids: [ 1310, 1311, 1312 ] }
  ME-GEN-1313: { state: passed, fingerprint: e5491525d245, first: agreed, ids: [ 1313, 1314, 1315 ] }
  ME-GEN-1316: { state: passed, fingerprint: 7327951c7b8e, first: agreed, ids: [ 1316, 1317, 1318 ] }
  ME-GEN-1319: { state: passed, fingerprint: 715491b0957d, first: agreed, ids: [ 1319, 1320, 1321 ] }
