# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-THM-0101: { state: passed, fingerprint: 9a57b635bd7b, first: agreed, ids: [ 101, 102, 103 ] }
  EE-THM-0104: { state: passed, fingerprint: 7d9113deb258, first: agreed, ids: [ 104, 105, 106 ] }
  EE-THM-0107: { state: passed, fingerprint: 2a2d6a623978, first: agreed, ids: [ 107, 108, 109 ] }
  EE-THM-0110: { state: passed, fingerprint: beec4fb794a5, first: agreed, ids: [ 110 ] }
  EE-THM-0111: { state: passed, fingerprint: 0b6ca9b90db5, first: agreed, ids: [ 111 ] }
  EE-THM-0112: { state: passed, fingerprint: ae58c25f5d74, first: agreed, ids: [ 112 ] }
  EE-THM-0113: { state: passed, fingerprint: f9b95aca2cfb, first: agreed, ids: [ 113 ] }
  EE-THM-0201: { state: passed, fingerprint: 812dcc6ea1e3, first: agreed, ids: [ 201, 202, 203 ] }
  EE-THM-0204: { state: passed, fingerprint: 9310ef9a2210, first: agreed, ids: [ 204, 205, 206 ] }
  EE-THM-0207: { state: passed, fingerprint: 11a2cb5694ad, first: agreed, ids: [ 207, 208, 209 ] }
  EE-THM-0210: { state: passed, fingerprint: fb67d4faeca9, first: agreed, ids: [ 210, 211, 212 ] }
  EE-THM-0213: { state: passed, fingerprint: 4a79dfce1c14, first: agreed, ids: [ 213 ] }
  EE-THM-0214: { state: passed, fingerprint: 73b2da1bc5f0, first: agreed, ids: [ 214 ] }
  EE-THM-0215: { state: passed, fingerprint: 38b67a2f0b51, first: agreed, ids: [ 215 ], caught: "A note gives the entropy change as Q / T, which fails here because the temperature may change" }
  EE-THM-0216: { state: disputed, fingerprint: 0ab3246168f2, first: agreed, ids: [], caught: "Padding: same fact as 213, and the word insulated in the stem rules out all three wrong choices" }
  EE-THM-0301: { state: passed, fingerprint: f0d75916570c, first: agreed, ids: [ 301, 302, 303 ] }
  EE-THM-0304: { state: passed, fingerprint: f16335f7c7d1, first: agreed, ids: [ 304, 305, 306 ] }
  EE-THM-0307: { state: passed, fingerprint: 09add915acdc, first: agreed, ids: [ 307, 308, 309 ] }
  EE-THM-0310: { state: passed, fingerprint: 64f8973e7150, first: agreed, ids: [ 310, 311, 312 ] }
  EE-THM-0313: { state: passed, fingerprint: 25c93dc09a5e, first: agreed, ids: [ 313 ] }
  EE-THM-0314: { state: passed, fingerprint: d0206d1056f1, first: agreed, ids: [ 314 ] }
  EE-THM-0315: { state: passed, fingerprint: c837dda0f19f, first: agreed, ids: [ 315 ], caught: "Uses R for the universal gas constant, though R is the specific gas constant in the rest of the skill" }
  EE-THM-0401: { state: passed, fingerprint: 3d51596cac7c, first: agreed, ids: [ 401, 402, 403 ] }
  EE-THM-0404: { state: passed, fingerprint: bf05b41bcf3d, first: agreed, ids: [ 404, 405, 406 ] }
  EE-THM-0407: { state: passed, fingerprint: 3ecc72b7310b, first: agreed, ids: [ 407, 408, 409 ] }
  EE-THM-0410: { state: passed, fingerprint: de11f06c14a0, first: agreed, ids: [ 410, 411, 412 ] }
  EE-THM-0413: { state: passed, fingerprint: 77191913fbe7, first: agreed, ids: [ 413, 414, 415 ] }
  EE-THM-0416: { state: passed, fingerprint: d90ca506106a, first: agreed, ids: [ 416, 417, 418 ] }
  EE-THM-0419: { state: passed, fingerprint: 6f19e6caa8cf, first: agreed, ids: [ 419 ] }
  EE-THM-0420: { state: passed, fingerprint: a112be95c2ba, first: agreed, ids: [ 420 ] }
  EE-THM-0421: { state: passed, fingerprint: a9fa3f5f1bb8, first: agreed, ids: [ 421 ] }
  EE-THM-0501: { state: passed, fingerprint: eedc72527e17, first: agreed, ids: [ 501, 502, 503 ] }
  EE-THM-0504: { state: passed, fingerprint: b26cb9f60a24, first: agreed, ids: [ 504, 505, 506 ] }
  EE-THM-0507: { state: passed, fingerprint: 186b145fa4d7, first: agreed, ids: [ 507, 508, 509 ] }
  EE-THM-0510: { state: passed, fingerprint: 32e5dcce1877, first: agreed, ids: [ 510, 511, 512 ] }
  EE-THM-0513: { state: passed, fingerprint: 60018bfd86cc, first: agreed, ids: [ 513, 514, 515 ] }
  EE-THM-0516: { state: passed, fingerprint: "180212377955", first: agreed, ids: [ 516 ] }
  EE-THM-0517: { state: passed, fingerprint: 834ff5d7cba9, first: agreed, ids: [ 517 ] }
  EE-THM-0518: { state: passed, fingerprint: 4c57a2cacc25, first: agreed, ids: [ 518 ] }
  EE-THM-0601: { state: passed, fingerprint: bcf0a24e36b5, first: agreed, ids: [ 601, 602, 603 ] }
  EE-THM-0604: { state: passed, fingerprint: 17f661285133, first: agreed, ids: [ 604, 605, 606 ] }
  EE-THM-0607: { state: passed, fingerprint: cb1befc97f62, first: agreed, ids: [ 607, 608, 609 ] }
  EE-THM-0610: { state: passed, fingerprint: c1209027a33e, first: agreed, ids: [ 610, 611, 612 ] }
  EE-THM-0613: { state: passed, fingerprint: a2e0c454fbb4, first: agreed, ids: [ 613, 614, 615 ] }
  EE-THM-0616: { state: passed, fingerprint: fb1f125f6cb0, first: agreed, ids: [ 616 ] }
  EE-THM-0617: { state: passed, fingerprint: d9e00b8457f8, first: agreed, ids: [ 617 ] }
  EE-THM-0618: { state: passed, fingerprint: d9e007054f22, first: agreed, ids: [ 618 ], caught: The key says that any cycle rejects heat to a colder body; that holds only for an engine }
  EE-THM-0619: { state: passed, fingerprint: ccbb3f6a3b16, first: agreed, ids: [ 619 ], caught: "The key is the only choice called frictionless, and the mixed gases are not said to differ" }
  EE-THM-0701: { state: passed, fingerprint: eae0c10a1dac, first: agreed, ids: [ 701, 702, 703 ] }
  EE-THM-0704: { state: passed, fingerprint: ccd693908234, first: agreed, ids: [ 704, 705, 706 ] }
  EE-THM-0707: { state: passed, fingerprint: 4fb3e8426975, first: agreed, ids: [ 707, 708, 709 ] }
  EE-THM-0710: { state: passed, fingerprint: 3e78ebaaa154, first: agreed, ids: [ 710, 711, 712 ] }
  EE-THM-0713: { state: passed, fingerprint: 48c2a71aeac4, first: agreed, ids: [ 713, 714, 715 ] }
  EE-THM-0716: { state: passed, fingerprint: 499c878f512c, first: agreed, ids: [ 716 ] }
  EE-THM-0717: { state: passed, fingerprint: b87cb3073385, first: agreed, ids: [ 717 ] }
  EE-THM-0718: { state: passed, fingerprint: c6a37c8bdeee, first: agreed, ids: [ 718 ], caught: "Only the key echoes the word absolute, and the stem's tables can be read as steam tables" }
  EE-THM-0801: { state: passed, fingerprint: 3515f65fba50, first: agreed, ids: [ 801, 802, 803 ] }
  EE-THM-0804: { state: passed, fingerprint: b4d02d66d338, first: agreed, ids: [ 804, 805, 806 ] }
  EE-THM-0807: { state: passed, fingerprint: 1f7577805e16, first: agreed, ids: [ 807, 808, 809 ] }
  EE-THM-0810: { state: passed, fingerprint: 1aa402a2958e, first: agreed, ids: [ 810, 811, 812 ] }
  EE-THM-0813: { state: passed, fingerprint: 297e7ef2364a, first: agreed, ids: [ 813 ] }
  EE-THM-0814: { state: passed, fingerprint: d20fcd81a3b6, first: agreed, ids: [ 814 ], caught: The stem calls specific entropy a measurement }
  EE-THM-0815: { state: passed, fingerprint: 26ec1215f3d4, first: agreed, ids: [ 815 ] }
  EE-THM-0816: { state: passed, fingerprint: f854a8c6100e, first: agreed, ids: [ 816 ] }
  EE-THM-0901: { state: passed, fingerprint: dc819685a6f3, first: agreed, ids: [ 901, 902, 903 ], caught: "Skipping the pump work still lands on the key, and two wrong choices are implausible efficiencies" }
  EE-THM-0904: { state: passed, fingerprint: 499d489c84a8, first: agreed, ids: [ 904, 905, 906 ] }
  EE-THM-0907: { state: passed, fingerprint: 3d4d2386636e, first: agreed, ids: [ 907, 908, 909 ] }
  EE-THM-0910: { state: passed, fingerprint: 655ffff8f2d3, first: agreed, ids: [ 910, 911, 912 ] }
  EE-THM-0913: { state: passed, fingerprint: f66fe3649793, first: agreed, ids: [ 913, 914, 915 ] }
  EE-THM-0916: { state: passed, fingerprint: 8072b2de89ad, first: agreed, ids: [ 916, 917, 918 ] }
  EE-THM-0919: { state: passed, fingerprint: adade1f62556, first: agreed, ids: [ 919 ] }
  EE-THM-0920: { state: passed, fingerprint: 4028de35c21c, first: agreed, ids: [ 920 ] }
  EE-THM-0921: { state: passed, fingerprint: 4b201061012e, first: agreed, ids: [ 921 ] }
  EE-THM-1001: { state: passed, fingerprint: 8a3d91d4fee8, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-THM-1004: { state: passed, fingerprint: a4964d98851d, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-THM-1007: { state: passed, fingerprint: 3a8853f4d4aa, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-THM-1010: { state: passed, fingerprint: 0fd522248ad0, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-THM-1013: { state: passed, fingerprint: 5e2b08fe7a87, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-THM-1016: { state: passed, fingerprint: 69e0a0dcac09, first: agreed, ids: [ 1016 ] }
  EE-THM-1017: { state: passed, fingerprint: 4e25db925302, first: agreed, ids: [ 1017 ], caught: Only the key echoes the compression ratio of the stem }
  EE-THM-1018: { state: passed, fingerprint: 909935797fce, first: agreed, ids: [ 1018 ] }
  EE-THM-1019: { state: passed, fingerprint: 12757ea191ba, first: agreed, ids: [ 1019 ] }
  EE-THM-1101: { state: passed, fingerprint: 21c948ae5099, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-THM-1104: { state: passed, fingerprint: e3351841ad5e, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-THM-1107: { state: passed, fingerprint: 4550a961cf25, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-THM-1110: { state: passed, fingerprint: d111428ce6a7, first: agreed, ids: [ 1110 ] }
  EE-THM-1111: { state: passed, fingerprint: e586dd6f8801, first: agreed, ids: [ 1111 ] }
  EE-THM-1201: { state: passed, fingerprint: 94c9ebf778ac, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-THM-1204: { state: passed, fingerprint: c6d790a571f4, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-THM-1207: { state: passed, fingerprint: 618e75473c37, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-THM-1210: { state: passed, fingerprint: ae0591ef49b7, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-THM-1213: { state: passed, fingerprint: 04fdfcafff5f, first: agreed, ids: [ 1213, 1214, 1215 ], caught: The constant 0.622 is neither given nor derivable from the stem }
  EE-THM-1216: { state: passed, fingerprint: 5426c537d04b, first: agreed, ids: [ 1216 ] }
  EE-THM-1217: { state: passed, fingerprint: 45f9ce67efdd, first: agreed, ids: [ 1217 ], caught: The explanation says that subcooled liquid enters the evaporator; after the valve it is a wet mixture }
  EE-THM-1218: { state: passed, fingerprint: 2db8c19ecfd4, first: agreed, ids: [ 1218 ] }
  EE-THM-1219: { state: passed, fingerprint: 5474b4cf20e1, first: agreed, ids: [ 1219 ], caught: The question reads as a garbled request for the job of a compressor }
  EE-THM-1220: { state: passed, fingerprint: d0e466e797d4, first: agreed, ids: [ 1220 ] }
  EE-THM-1301: { state: passed, fingerprint: bbadf2c6de5e, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-THM-1304: { state: passed, fingerprint: e48a1ba22044, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-THM-1307: { state: passed, fingerprint: a611d179d7fe, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-THM-1310: { state: passed, fingerprint: adc3d7534621, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-THM-1313: { state: passed, fingerprint: 792661e709df, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-THM-1316: { state: passed, fingerprint: 00ad49f3b022, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-THM-1319: { state: passed, fingerprint: 7ed7ca4dc7c4, first: agreed, ids: [ 1319 ] }
  EE-THM-1320: { state: passed, fingerprint: c26561fd5e8f, first: agreed, ids: [ 1320 ] }
  EE-THM-1321: { state: passed, fingerprint: b6bbe8de2dd3, first: agreed, ids: [ 1321 ] }
  EE-THM-1322: { state: passed, fingerprint: c920108e43f6, first: agreed, ids: [ 1322 ] }
