# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 604, 605, 606, 1016 ]
problems:
  EE-TRF-0101: { state: passed, fingerprint: 6c39fa7df8af, first: agreed, ids: [ 101, 102, 103 ] }
  EE-TRF-0104: { state: passed, fingerprint: b193b3c08a56, first: agreed, ids: [ 104, 105, 106 ] }
  EE-TRF-0107: { state: passed, fingerprint: 999f18b1ef6b, first: agreed, ids: [ 107, 108, 109 ] }
  EE-TRF-0110: { state: passed, fingerprint: 07edef14e80c, first: agreed, ids: [ 110, 111, 112 ] }
  EE-TRF-0113: { state: passed, fingerprint: c9e18e3e2dde, first: agreed, ids: [ 113, 114, 115 ] }
  EE-TRF-0116: { state: passed, fingerprint: c7ad7e0a5906, first: agreed, ids: [ 116 ] }
  EE-TRF-0117: { state: passed, fingerprint: 73aebf5f4cca, first: agreed, ids: [ 117 ] }
  EE-TRF-0118: { state: passed, fingerprint: 47cf07dcf08b, first: agreed, ids: [ 118 ] }
  EE-TRF-0119: { state: passed, fingerprint: 90956ca9bd06, first: agreed, ids: [ 119 ] }
  EE-TRF-0201: { state: passed, fingerprint: 0e1d04824ab9, first: agreed, ids: [ 201, 202, 203 ] }
  EE-TRF-0204: { state: passed, fingerprint: 37e764e24863, first: agreed, ids: [ 204, 205, 206 ] }
  EE-TRF-0207: { state: passed, fingerprint: 73318725943c, first: agreed, ids: [ 207, 208, 209 ] }
  EE-TRF-0210: { state: passed, fingerprint: b3163256f554, first: agreed, ids: [ 210, 211, 212 ] }
  EE-TRF-0213: { state: passed, fingerprint: d482f647d35d, first: agreed, ids: [ 213 ], caught: 'Two wrong choices are equivalent, only the key says "either", and one note leans on another with "also"' }
  EE-TRF-0214: { state: passed, fingerprint: 8a1c9c4bead6, first: agreed, ids: [ 214 ] }
  EE-TRF-0301: { state: passed, fingerprint: 827916457f5a, first: agreed, ids: [ 301, 302, 303 ] }
  EE-TRF-0304: { state: passed, fingerprint: fb8a3f4767fe, first: agreed, ids: [ 304, 305, 306 ] }
  EE-TRF-0307: { state: passed, fingerprint: e37dc730c03d, first: agreed, ids: [ 307, 308, 309 ] }
  EE-TRF-0310: { state: passed, fingerprint: d057774fa471, first: agreed, ids: [ 310, 311, 312 ] }
  EE-TRF-0313: { state: passed, fingerprint: d1e57f8e361e, first: agreed, ids: [ 313, 314, 315 ] }
  EE-TRF-0316: { state: passed, fingerprint: d81cf2d6fc3b, first: agreed, ids: [ 316, 317, 318 ] }
  EE-TRF-0319: { state: passed, fingerprint: f34a130347c1, first: agreed, ids: [ 319 ] }
  EE-TRF-0320: { state: passed, fingerprint: 979222538dfa, first: agreed, ids: [ 320 ] }
  EE-TRF-0321: { state: passed, fingerprint: 2b81a84c996e, first: agreed, ids: [ 321 ] }
  EE-TRF-0322: { state: passed, fingerprint: d1b3eed75567, first: agreed, ids: [ 322 ] }
  EE-TRF-0401: { state: passed, fingerprint: 90df6995c90d, first: agreed, ids: [ 401, 402, 403 ] }
  EE-TRF-0404: { state: passed, fingerprint: 346760dfa265, first: agreed, ids: [ 404, 405, 406 ] }
  EE-TRF-0407: { state: passed, fingerprint: 93c82a151927, first: agreed, ids: [ 407, 408, 409 ] }
  EE-TRF-0410: { state: passed, fingerprint: c4d6709ef979, first: agreed, ids: [ 410, 411, 412 ] }
  EE-TRF-0413: { state: passed, fingerprint: 4d49d7e519ba, first: agreed, ids: [ 413, 414, 415 ] }
  EE-TRF-0416: { state: passed, fingerprint: 8923c4bfd5e6, first: agreed, ids: [ 416 ] }
  EE-TRF-0417: { state: passed, fingerprint: 9e5c09cb7fd7, first: agreed, ids: [ 417 ] }
  EE-TRF-0418: { state: passed, fingerprint: e7baa397ce5b, first: agreed, ids: [ 418 ] }
  EE-TRF-0501: { state: passed, fingerprint: b064aa91b96c, first: agreed, ids: [ 501, 502, 503 ] }
  EE-TRF-0504: { state: passed, fingerprint: ea654cc17d57, first: agreed, ids: [ 504, 505, 506 ] }
  EE-TRF-0507: { state: passed, fingerprint: 41f8c3c6c799, first: agreed, ids: [ 507, 508, 509 ] }
  EE-TRF-0510: { state: passed, fingerprint: 278e064f3d6b, first: agreed, ids: [ 510, 511, 512 ] }
  EE-TRF-0513: { state: passed, fingerprint: a6eef1724c3f, first: agreed, ids: [ 513, 514, 515 ], caught: The note implies that core loss is half the full-load loss at maximum efficiency; that needs the maximum to fall at full load }
  EE-TRF-0516: { state: passed, fingerprint: d5c01a242b75, first: agreed, ids: [ 516, 517, 518 ] }
  EE-TRF-0519: { state: passed, fingerprint: 70c933c1ac54, first: agreed, ids: [ 519 ] }
  EE-TRF-0520: { state: passed, fingerprint: b352fe2f0200, first: agreed, ids: [ 520 ] }
  EE-TRF-0601: { state: passed, fingerprint: 130d32d0cc02, first: agreed, ids: [ 601, 602, 603 ] }
  EE-TRF-0604: { state: passed, fingerprint: 8338d70b916c, first: agreed, ids: [ 604, 605, 606 ] }
  EE-TRF-0607: { state: passed, fingerprint: 7fdfffd10295, first: agreed, ids: [ 607, 608, 609 ] }
  EE-TRF-0610: { state: passed, fingerprint: 32dd7b606cf5, first: agreed, ids: [ 610, 611, 612 ] }
  EE-TRF-0613: { state: passed, fingerprint: 947db6612b0c, first: agreed, ids: [ 613, 614, 615 ], caught: 260 V is not a two-phase system voltage }
  EE-TRF-0616: { state: passed, fingerprint: 4dc67e782e79, first: agreed, ids: [ 616, 617, 618 ] }
  EE-TRF-0619: { state: passed, fingerprint: c1c9df96dccc, first: agreed, ids: [ 619 ] }
  EE-TRF-0620: { state: passed, fingerprint: 78691820f051, first: agreed, ids: [ 620 ] }
  EE-TRF-0621: { state: passed, fingerprint: ba8a8146a098, first: agreed, ids: [ 621 ], caught: "A correct delta need not read near zero: an ungrounded wye primary puts third-harmonic voltage across the gap" }
  EE-TRF-0622: { state: passed, fingerprint: 20a1fc78c142, first: agreed, ids: [ 622 ] }
  EE-TRF-0701: { state: passed, fingerprint: a8c2abfd604d, first: agreed, ids: [ 701, 702, 703 ] }
  EE-TRF-0704: { state: passed, fingerprint: c14cdeabab2a, first: agreed, ids: [ 704, 705, 706 ] }
  EE-TRF-0707: { state: passed, fingerprint: e2cb174a9cf3, first: agreed, ids: [ 707, 708, 709 ] }
  EE-TRF-0710: { state: passed, fingerprint: 8c1691b90e45, first: agreed, ids: [ 710, 711, 712 ] }
  EE-TRF-0713: { state: passed, fingerprint: ba97f4ab4c3b, first: agreed, ids: [ 713 ], caught: "An open-delta bank can be defended, since with an open-wye primary it has the 30° shift" }
  EE-TRF-0714: { state: passed, fingerprint: d8ba5ed3130b, first: agreed, ids: [ 714 ], caught: The note on real power reads as a sentence fragment }
  EE-TRF-0801: { state: passed, fingerprint: 0384178f3851, first: agreed, ids: [ 801, 802, 803 ] }
  EE-TRF-0804: { state: passed, fingerprint: b1748e3bb449, first: agreed, ids: [ 804, 805, 806 ] }
  EE-TRF-0807: { state: passed, fingerprint: 2b112d0db2c3, first: agreed, ids: [ 807, 808, 809 ] }
  EE-TRF-0810: { state: passed, fingerprint: 78617fd82da1, first: agreed, ids: [ 810, 811, 812 ], caught: A 360 V to 120 V transformer is not met in practice }
  EE-TRF-0813: { state: passed, fingerprint: 1b5f21b9cdcb, first: agreed, ids: [ 813, 814, 815 ], caught: "The note says the voltage ratio is squared, but neither connection's ratio gives its number" }
  EE-TRF-0816: { state: passed, fingerprint: 4a276a8abf62, first: agreed, ids: [ 816 ], caught: "False note: the ratio holds at no load too, with no balancing ampere-turns" }
  EE-TRF-0817: { state: passed, fingerprint: de42bed6956d, first: agreed, ids: [ 817 ] }
  EE-TRF-0901: { state: passed, fingerprint: 3a92c0aef5a6, first: agreed, ids: [ 901, 902, 903 ] }
  EE-TRF-0904: { state: passed, fingerprint: 92b2dd6d7abe, first: agreed, ids: [ 904, 905, 906 ] }
  EE-TRF-0907: { state: passed, fingerprint: 74e610803e66, first: agreed, ids: [ 907, 908, 909 ] }
  EE-TRF-0910: { state: passed, fingerprint: ba4260299ee7, first: agreed, ids: [ 910 ] }
  EE-TRF-0911: { state: passed, fingerprint: 1882048a48f9, first: agreed, ids: [ 911 ] }
  EE-TRF-0912: { state: passed, fingerprint: 79173dcd9e2b, first: agreed, ids: [ 912 ] }
  EE-TRF-0913: { state: passed, fingerprint: 3a3a62f32147, first: agreed, ids: [ 913 ] }
  EE-TRF-0914: { state: passed, fingerprint: f1bdf8889cae, first: agreed, ids: [ 914 ] }
  EE-TRF-0915: { state: passed, fingerprint: 887d30f8f12e, first: agreed, ids: [ 915 ] }
  EE-TRF-1001: { state: passed, fingerprint: 203b3de8ce64, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-TRF-1004: { state: passed, fingerprint: f01a208610ee, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-TRF-1007: { state: passed, fingerprint: 237dd6d64237, first: agreed, ids: [ 1007, 1008, 1009 ], caught: 'Garbled note: "holds It constant"' }
  EE-TRF-1010: { state: passed, fingerprint: f3cf14341a4b, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-TRF-1013: { state: passed, fingerprint: a270343422a3, first: agreed, ids: [ 1013 ] }
  EE-TRF-1014: { state: passed, fingerprint: f776d0c8f2e1, first: agreed, ids: [ 1014 ] }
  EE-TRF-1015: { state: passed, fingerprint: ce151386a0b0, first: agreed, ids: [ 1015 ] }
  EE-TRF-1016: { state: passed, fingerprint: e47756425226, first: agreed, ids: [ 1016 ] }
  EE-TRF-1017: { state: passed, fingerprint: 38f4c63716b3, first: agreed, ids: [ 1017 ] }
  EE-TRF-1101: { state: passed, fingerprint: 33443268ba9f, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-TRF-1104: { state: passed, fingerprint: d1df39599a43, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-TRF-1107: { state: passed, fingerprint: 8520b12b2fa7, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-TRF-1110: { state: passed, fingerprint: 00f90ff44fe4, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-TRF-1113: { state: passed, fingerprint: 6c86542066f8, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-TRF-1116: { state: passed, fingerprint: 698492e65e1b, first: agreed, ids: [ 1116, 1117, 1118 ] }
  EE-TRF-1119: { state: passed, fingerprint: c97346a57383, first: agreed, ids: [ 1119 ] }
  EE-TRF-1120: { state: passed, fingerprint: 38fe3416994d, first: agreed, ids: [ 1120 ] }
  EE-TRF-1121: { state: passed, fingerprint: 2a778850df93, first: agreed, ids: [ 1121 ] }
  EE-TRF-1122: { state: passed, fingerprint: 3972215574c4, first: agreed, ids: [ 1122 ] }
  EE-TRF-1201: { state: passed, fingerprint: ec2618b6debd, first: agreed, ids: [ 1201, 1202, 1203 ], caught: 'In the note, "2.34V" reads as 2.34 volts and is called the formula for the phase voltage' }
  EE-TRF-1204: { state: passed, fingerprint: d920fce59ad3, first: agreed, ids: [ 1204, 1205, 1206 ], caught: 'Garbled stem in one case: "a 8 Ω heater"' }
  EE-TRF-1207: { state: passed, fingerprint: 2de61e63cda9, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-TRF-1210: { state: passed, fingerprint: 197769c47cb3, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-TRF-1213: { state: passed, fingerprint: c3eae42103b6, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-TRF-1216: { state: passed, fingerprint: 1acf91b65018, first: agreed, ids: [ 1216, 1217, 1218 ], caught: 'Garbled stem in one case: "a 11 Ω field winding"' }
  EE-TRF-1219: { state: passed, fingerprint: 9dd2db52ea3c, first: agreed, ids: [ 1219 ] }
  EE-TRF-1220: { state: passed, fingerprint: 6a884cf8d379, first: agreed, ids: [ 1220 ] }
  EE-TRF-1221: { state: passed, fingerprint: 83068f044fac, first: agreed, ids: [ 1221 ] }
  EE-TRF-1301: { state: passed, fingerprint: da1fda116479, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-TRF-1304: { state: passed, fingerprint: 04fcb6a3bd22, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-TRF-1307: { state: passed, fingerprint: 5c9c76ef1b62, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-TRF-1310: { state: passed, fingerprint: 545c25ff5411, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-TRF-1313: { state: passed, fingerprint: 5d7f98791343, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-TRF-1316: { state: passed, fingerprint: 9f77ae40600d, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-TRF-1319: { state: passed, fingerprint: 284d674424a9, first: agreed, ids: [ 1319 ] }
  EE-TRF-1320: { state: passed, fingerprint: 8932141eaa80, first: agreed, ids: [ 1320 ] }
  EE-TRF-1401: { state: passed, fingerprint: 5a9b78ad9c3c, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-TRF-1404: { state: passed, fingerprint: fb42b8383c83, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-TRF-1407: { state: passed, fingerprint: 5d1aca31fd76, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-TRF-1410: { state: passed, fingerprint: 476b8a7c6897, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-TRF-1413: { state: passed, fingerprint: b72c5af3bb6a, first: agreed, ids: [ 1413, 1414, 1415 ], caught: 'Garbled stem in one case: "a 8 Ω furnace element"' }
  EE-TRF-1416: { state: passed, fingerprint: d1f4ef7a0028, first: agreed, ids: [ 1416 ] }
  EE-TRF-1417: { state: passed, fingerprint: 4a641eeaa671, first: agreed, ids: [ 1417 ] }
  EE-TRF-1418: { state: passed, fingerprint: f414b469f9cf, first: agreed, ids: [ 1418 ] }
  EE-TRF-1419: { state: passed, fingerprint: 38111abe5961, first: agreed, ids: [ 1419 ] }
  EE-TRF-1501: { state: passed, fingerprint: 706a627b1a9d, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-TRF-1504: { state: passed, fingerprint: 77781992d544, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-TRF-1507: { state: passed, fingerprint: 35ad214dfb39, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-TRF-1510: { state: passed, fingerprint: 1d106e2508af, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-TRF-1513: { state: passed, fingerprint: 3482ee62eb1c, first: agreed, ids: [ 1513, 1514, 1515 ] }
  EE-TRF-1516: { state: passed, fingerprint: 5b15e66d6340, first: agreed, ids: [ 1516, 1517, 1518 ] }
  EE-TRF-1519: { state: passed, fingerprint: 048300faffd9, first: agreed, ids: [ 1519 ] }
  EE-TRF-1520: { state: passed, fingerprint: 354a88b301a5, first: agreed, ids: [ 1520 ] }
  EE-TRF-1521: { state: passed, fingerprint: 1bf3de192aed, first: agreed, ids: [ 1521 ] }
  EE-TRF-1522: { state: passed, fingerprint: 901fcf1e5fbb, first: agreed, ids: [ 1522 ] }
