# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 706, 707, 708, 1311, 1313 ]
problems:
  ME-TRF-0101: { state: passed, fingerprint: 302d21fca225, first: agreed, ids: [ 101 ] }
  ME-TRF-0102: { state: passed, fingerprint: 5a6fbf04a213, first: agreed, ids: [ 102 ] }
  ME-TRF-0103: { state: passed, fingerprint: 3fdfb0cee57c, first: agreed, ids: [ 103 ] }
  ME-TRF-0104: { state: passed, fingerprint: 6b2364a026d7, first: agreed, ids: [ 104 ] }
  ME-TRF-0105: { state: passed, fingerprint: 1b44b55453ca, first: agreed, ids: [ 105 ] }
  ME-TRF-0106: { state: passed, fingerprint: 8191229c9b26, first: agreed, ids: [ 106 ] }
  ME-TRF-0107: { state: passed, fingerprint: 1f40fef25225, first: agreed, ids: [ 107 ] }
  ME-TRF-0108: { state: passed, fingerprint: 0e86ab7ed043, first: agreed, ids: [ 108 ] }
  ME-TRF-0201: { state: passed, fingerprint: f2a3ab3a51cf, first: agreed, ids: [ 201, 202, 203 ] }
  ME-TRF-0204: { state: passed, fingerprint: 20d72dc53a3c, first: agreed, ids: [ 204, 205, 206 ] }
  ME-TRF-0207: { state: passed, fingerprint: 8d69b2348746, first: agreed, ids: [ 207, 208, 209 ] }
  ME-TRF-0210: { state: passed, fingerprint: 4b0d92c4c55c, first: agreed, ids: [ 210, 211, 212 ] }
  ME-TRF-0213: { state: passed, fingerprint: 920af408ccc6, first: agreed, ids: [ 213, 214, 215 ] }
  ME-TRF-0216: { state: disputed, fingerprint: 887a8ad0d2d0, first: agreed, ids: [], caught: "padding: the same fact as 207, that volt-amperes in equal volt-amperes out" }
  ME-TRF-0217: { state: passed, fingerprint: 392ea973c5d1, first: agreed, ids: [ 217 ] }
  ME-TRF-0301: { state: passed, fingerprint: dedbb467bc47, first: agreed, ids: [ 301, 302, 303 ] }
  ME-TRF-0304: { state: passed, fingerprint: 8d72c2336164, first: agreed, ids: [ 304, 305, 306 ] }
  ME-TRF-0307: { state: passed, fingerprint: df5917417c51, first: agreed, ids: [ 307, 308, 309 ] }
  ME-TRF-0310: { state: passed, fingerprint: 0d9334b90c86, first: agreed, ids: [ 310, 311, 312 ] }
  ME-TRF-0313: { state: passed, fingerprint: ad285348dffa, first: agreed, ids: [ 313, 314, 315 ] }
  ME-TRF-0316: { state: passed, fingerprint: 938a254e3ea4, first: agreed, ids: [ 316, 317, 318 ] }
  ME-TRF-0319: { state: passed, fingerprint: d9c9b0a2994e, first: agreed, ids: [ 319 ] }
  ME-TRF-0320: { state: passed, fingerprint: efe5223c6372, first: agreed, ids: [ 320 ] }
  ME-TRF-0321: { state: passed, fingerprint: 40b8090a96fa, first: agreed, ids: [ 321 ] }
  ME-TRF-0322: { state: passed, fingerprint: f3f71057b6d3, first: agreed, ids: [ 322 ] }
  ME-TRF-0401: { state: passed, fingerprint: 71fa63c55764, first: agreed, ids: [ 401, 402, 403 ] }
  ME-TRF-0404: { state: passed, fingerprint: 44efe9b7e4a5, first: agreed, ids: [ 404, 405, 406 ] }
  ME-TRF-0407: { state: passed, fingerprint: 0ca6111baa56, first: agreed, ids: [ 407, 408, 409 ] }
  ME-TRF-0410: { state: passed, fingerprint: 1fb87ee27dca, first: agreed, ids: [ 410, 411, 412 ] }
  ME-TRF-0413: { state: passed, fingerprint: 1447b6504b87, first: agreed, ids: [ 413 ] }
  ME-TRF-0414: { state: disputed, fingerprint: 7f20902af21b, first: agreed, ids: [], caught: "the key still stands out as the only choice that tests for zero voltage, so it needs no knowledge of tap changers or backfeed" }
  ME-TRF-0415: { state: passed, fingerprint: 58f59816b767, first: agreed, ids: [ 415 ] }
  ME-TRF-0501: { state: passed, fingerprint: f7fc9230070e, first: agreed, ids: [ 501, 502, 503 ] }
  ME-TRF-0504: { state: passed, fingerprint: 2360fa46bdbc, first: agreed, ids: [ 504, 505, 506 ] }
  ME-TRF-0507: { state: passed, fingerprint: cfd66bfac4ee, first: agreed, ids: [ 507, 508, 509 ] }
  ME-TRF-0510: { state: disputed, fingerprint: 27cddcd9a948, first: agreed, ids: [], caught: "padding: the same circuit and 0 V reading as 513, with the terminal marks of 511" }
  ME-TRF-0511: { state: passed, fingerprint: 784fa45fb01a, first: agreed, ids: [ 511 ], caught: "second defensible choice: linking H1 to H3 alone also gives the rated output voltage" }
  ME-TRF-0512: { state: passed, fingerprint: eec3c46d8f73, first: agreed, ids: [ 512 ] }
  ME-TRF-0513: { state: passed, fingerprint: 089765298cff, first: agreed, ids: [ 513 ], caught: "the figure joins unlike ends of identical units, which reads 480 V; the rule on joining points is too broad" }
  ME-TRF-0514: { state: passed, fingerprint: 62bb6d4157f4, first: agreed, ids: [ 514 ] }
  ME-TRF-0601: { state: passed, fingerprint: 01a55363b455, first: agreed, ids: [ 601 ] }
  ME-TRF-0602: { state: passed, fingerprint: f07d21616b81, first: agreed, ids: [ 602, 603, 604 ] }
  ME-TRF-0605: { state: passed, fingerprint: 64617a6ca14a, first: agreed, ids: [ 605, 606, 607 ] }
  ME-TRF-0608: { state: passed, fingerprint: 6f91218d6d60, first: agreed, ids: [ 608, 609, 610 ] }
  ME-TRF-0611: { state: passed, fingerprint: 6d0eda79e354, first: agreed, ids: [ 611 ] }
  ME-TRF-0612: { state: passed, fingerprint: 974e5648e3e9, first: agreed, ids: [ 612 ] }
  ME-TRF-0613: { state: passed, fingerprint: caaf867c42a0, first: agreed, ids: [ 613 ] }
  ME-TRF-0614: { state: passed, fingerprint: cd4ba42ffce6, first: agreed, ids: [ 614 ], caught: "swapping any two lines is unsafe on a high-leg delta, which the stem did not rule out" }
  ME-TRF-0615: { state: passed, fingerprint: 68035d520e57, first: agreed, ids: [ 615 ] }
  ME-TRF-0701: { state: passed, fingerprint: b9d2ccf59323, first: agreed, ids: [ 701, 702, 703 ] }
  ME-TRF-0704: { state: passed, fingerprint: 57e2e5b9d726, first: agreed, ids: [ 704 ] }
  ME-TRF-0705: { state: passed, fingerprint: 09511d8b66ff, first: agreed, ids: [ 705 ] }
  ME-TRF-0706: { state: passed, fingerprint: 76e30b4ce3cc, first: agreed, ids: [ 706, 707, 708 ] }
  ME-TRF-0709: { state: passed, fingerprint: 012c892cb692, first: agreed, ids: [ 709 ] }
  ME-TRF-0710: { state: passed, fingerprint: 2e94527b195b, first: agreed, ids: [ 710 ] }
  ME-TRF-0711: { state: passed, fingerprint: ded95a7b0b0d, first: agreed, ids: [ 711, 712, 713 ] }
  ME-TRF-0801: { state: passed, fingerprint: 7cfaff8f42a5, first: agreed, ids: [ 801, 802, 803 ] }
  ME-TRF-0804: { state: passed, fingerprint: 2ff26770bad8, first: agreed, ids: [ 804, 805, 806 ] }
  ME-TRF-0807: { state: passed, fingerprint: 38d773fe0d74, first: agreed, ids: [ 807 ] }
  ME-TRF-0808: { state: passed, fingerprint: 7a48426c165d, first: agreed, ids: [ 808 ] }
  ME-TRF-0809: { state: passed, fingerprint: c479722776bb, first: agreed, ids: [ 809 ] }
  ME-TRF-0810: { state: passed, fingerprint: beb2e231b894, first: agreed, ids: [ 810 ] }
  ME-TRF-0901: { state: passed, fingerprint: 8195ab65b5fa, first: agreed, ids: [ 901 ] }
  ME-TRF-0902: { state: passed, fingerprint: d165546757a2, first: agreed, ids: [ 902, 903, 904 ] }
  ME-TRF-0905: { state: passed, fingerprint: bd106ef5a639, first: agreed, ids: [ 905, 906, 907 ] }
  ME-TRF-0908: { state: passed, fingerprint: 960151d67605, first: agreed, ids: [ 908, 909, 910 ] }
  ME-TRF-0911: { state: passed, fingerprint: 1679b5b20214, first: agreed, ids: [ 911 ] }
  ME-TRF-0912: { state: passed, fingerprint: 90dfafb6fcee, first: agreed, ids: [ 912 ] }
  ME-TRF-1001: { state: passed, fingerprint: a82f71af6a6c, first: agreed, ids: [ 1001 ] }
  ME-TRF-1002: { state: passed, fingerprint: 61a696c6b97b, first: agreed, ids: [ 1002 ] }
  ME-TRF-1003: { state: passed, fingerprint: 683868dc7a18, first: agreed, ids: [ 1003 ] }
  ME-TRF-1004: { state: passed, fingerprint: 76a9ee3d7753, first: agreed, ids: [ 1004 ] }
  ME-TRF-1005: { state: passed, fingerprint: 25db081e2756, first: agreed, ids: [ 1005, 1006, 1007 ] }
  ME-TRF-1008: { state: passed, fingerprint: befe1dc7cf70, first: agreed, ids: [ 1008 ] }
  ME-TRF-1009: { state: passed, fingerprint: ec7d63148d0c, first: agreed, ids: [ 1009 ] }
  ME-TRF-1010: { state: passed, fingerprint: 80f78b94aeeb, first: agreed, ids: [ 1010 ] }
  ME-TRF-1101: { state: passed, fingerprint: 0afb49d9ad06, first: agreed, ids: [ 1101 ] }
  ME-TRF-1102: { state: passed, fingerprint: 130c92dc180a, first: agreed, ids: [ 1102 ] }
  ME-TRF-1103: { state: passed, fingerprint: 0626154e1d08, first: agreed, ids: [ 1103, 1104, 1105 ], caught: the question sentence is too hard for a second-language reader }
  ME-TRF-1106: { state: passed, fingerprint: ead0ac9c52ed, first: agreed, ids: [ 1106 ], caught: the key is the only two-part remedy among strawmen }
  ME-TRF-1107: { state: passed, fingerprint: 99d8aa58da46, first: agreed, ids: [ 1107 ] }
  ME-TRF-1108: { state: passed, fingerprint: 2360a3763a56, first: agreed, ids: [ 1108 ] }
  ME-TRF-1109: { state: passed, fingerprint: d586debe6dd2, first: agreed, ids: [ 1109 ] }
  ME-TRF-1110: { state: passed, fingerprint: d5addd302356, first: agreed, ids: [ 1110 ] }
  ME-TRF-1201: { state: passed, fingerprint: fb3d6092945b, first: agreed, ids: [ 1201 ] }
  ME-TRF-1202: { state: passed, fingerprint: aeb27209f2ee, first: agreed, ids: [ 1202 ] }
  ME-TRF-1203: { state: passed, fingerprint: 681ba0a55698, first: agreed, ids: [ 1203, 1204, 1205 ] }
  ME-TRF-1206: { state: passed, fingerprint: 2ca523c99040, first: agreed, ids: [ 1206, 1207, 1208 ] }
  ME-TRF-1209: { state: passed, fingerprint: 5a5cf6d862e6, first: agreed, ids: [ 1209 ] }
  ME-TRF-1210: { state: passed, fingerprint: ab26f08f13fc, first: agreed, ids: [ 1210 ] }
  ME-TRF-1211: { state: passed, fingerprint: 08855b9cecc3, first: agreed, ids: [ 1211 ] }
  ME-TRF-1212: { state: passed, fingerprint: 213f8af19cca, first: agreed, ids: [ 1212 ] }
  ME-TRF-1301: { state: passed, fingerprint: 635396c9b02f, first: agreed, ids: [ 1301 ] }
  ME-TRF-1302: { state: passed, fingerprint: 26ff5a91349f, first: agreed, ids: [ 1302, 1303, 1304 ] }
  ME-TRF-1305: { state: passed, fingerprint: a098c466ba38, first: agreed, ids: [ 1305, 1306, 1307 ] }
  ME-TRF-1308: { state: passed, fingerprint: ee70ce0ed047, first: agreed, ids: [ 1308, 1309, 1310 ] }
  ME-TRF-1311: { state: passed, fingerprint: e4fea81d18f1, first: agreed, ids: [ 1311 ] }
  ME-TRF-1312: { state: passed, fingerprint: 00927ac2af9e, first: agreed, ids: [ 1312 ] }
  ME-TRF-1313: { state: passed, fingerprint: 2951cf7bfc95, first: agreed, ids: [ 1313 ] }
  ME-TRF-1314: { state: passed, fingerprint: 7ca8957cefa3, first: agreed, ids: [ 1314 ] }
  ME-TRF-1401: { state: passed, fingerprint: 5ac095570540, first: agreed, ids: [ 1401 ] }
  ME-TRF-1402: { state: passed, fingerprint: 59c15364f444, first: agreed, ids: [ 1402 ] }
  ME-TRF-1403: { state: passed, fingerprint: "426504182605", first: agreed, ids: [ 1403 ] }
  ME-TRF-1404: { state: passed, fingerprint: 563b91a69326, first: agreed, ids: [ 1404 ], caught: "false note: without control power the breaker can still be tripped by hand" }
  ME-TRF-1405: { state: passed, fingerprint: 1608debd89ac, first: agreed, ids: [ 1405 ] }
  ME-TRF-1406: { state: passed, fingerprint: 815b30be5889, first: agreed, ids: [ 1406 ] }
  ME-TRF-1407: { state: passed, fingerprint: 7af6292fc42a, first: agreed, ids: [ 1407 ], caught: "the advice omits that the trapped charge is DC, which an AC-only tester misses" }
