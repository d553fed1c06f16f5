# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-EQP-0101: { state: passed, fingerprint: 906f824745ff, first: agreed, ids: [ 101 ] }
  ME-EQP-0102: { state: passed, fingerprint: 82bc7bd932bb, first: agreed, ids: [ 102 ] }
  ME-EQP-0103: { state: passed, fingerprint: 84ec97f0627b, first: agreed, ids: [ 103 ] }
  ME-EQP-0104: { state: passed, fingerprint: 02b5669ef4d5, first: agreed, ids: [ 104 ] }
  ME-EQP-0105: { state: passed, fingerprint: 693a333e0f56, first: agreed, ids: [ 105 ] }
  ME-EQP-0106: { state: passed, fingerprint: a53b15b03d8d, first: agreed, ids: [ 106 ] }
  ME-EQP-0107: { state: passed, fingerprint: 5fc90ee972f9, first: agreed, ids: [ 107 ] }
  ME-EQP-0108: { state: passed, fingerprint: 8508fc6c0ed2, first: agreed, ids: [ 108 ] }
  ME-EQP-0109: { state: passed, fingerprint: afd90ff5d898, first: agreed, ids: [ 109 ] }
  ME-EQP-0110: { state: passed, fingerprint: 31fb6427d807, first: agreed, ids: [ 110, 111, 112 ], caught: "The key is the only choice above the motor current, and it is asked for as if it were a real switch rating" }
  ME-EQP-0113: { state: passed, fingerprint: 3b3dd3269912, first: agreed, ids: [ 113 ] }
  ME-EQP-0201: { state: passed, fingerprint: c8c9f9013762, first: agreed, ids: [ 201 ] }
  ME-EQP-0202: { state: passed, fingerprint: 670249ab6860, first: agreed, ids: [ 202 ] }
  ME-EQP-0203: { state: passed, fingerprint: 65728da5ecd1, first: agreed, ids: [ 203 ] }
  ME-EQP-0204: { state: passed, fingerprint: c994f200435c, first: agreed, ids: [ 204 ] }
  ME-EQP-0205: { state: passed, fingerprint: 890b6cb43b28, first: agreed, ids: [ 205 ] }
  ME-EQP-0206: { state: passed, fingerprint: ad701f458116, first: agreed, ids: [ 206 ] }
  ME-EQP-0207: { state: passed, fingerprint: c706b9bc9c42, first: agreed, ids: [ 207 ] }
  ME-EQP-0208: { state: passed, fingerprint: e1b3183882bc, first: agreed, ids: [ 208 ] }
  ME-EQP-0209: { state: passed, fingerprint: 472c72a230a4, first: agreed, ids: [ 209, 210, 211 ] }
  ME-EQP-0212: { state: passed, fingerprint: 81a3af522e06, first: agreed, ids: [ 212, 213, 214 ] }
  ME-EQP-0215: { state: passed, fingerprint: 84c3cdc68551, first: agreed, ids: [ 215, 216, 217 ] }
  ME-EQP-0301: { state: passed, fingerprint: 6a13523df0b3, first: agreed, ids: [ 301 ] }
  ME-EQP-0302: { state: passed, fingerprint: 68cfdd17adf5, first: agreed, ids: [ 302 ] }
  ME-EQP-0303: { state: passed, fingerprint: 78766a441738, first: agreed, ids: [ 303, 304, 305 ] }
  ME-EQP-0306: { state: passed, fingerprint: aeab947da5ee, first: agreed, ids: [ 306 ] }
  ME-EQP-0307: { state: passed, fingerprint: d1de50129b7d, first: agreed, ids: [ 307 ], caught: "In service equipment the neutral and grounding bars are joined, so a second choice can be defended" }
  ME-EQP-0308: { state: passed, fingerprint: 605e38432e15, first: agreed, ids: [ 308 ] }
  ME-EQP-0309: { state: passed, fingerprint: d14b4833d0c0, first: agreed, ids: [ 309 ] }
  ME-EQP-0310: { state: passed, fingerprint: f82c1db34988, first: agreed, ids: [ 310 ] }
  ME-EQP-0311: { state: passed, fingerprint: ff141609ba0d, first: agreed, ids: [ 311 ] }
  ME-EQP-0312: { state: passed, fingerprint: 3991d6303567, first: agreed, ids: [ 312, 313, 314 ] }
  ME-EQP-0401: { state: passed, fingerprint: c6b6c9ad23d4, first: agreed, ids: [ 401 ] }
  ME-EQP-0402: { state: passed, fingerprint: c53f711cfac1, first: agreed, ids: [ 402 ] }
  ME-EQP-0403: { state: passed, fingerprint: e91b4be172c0, first: agreed, ids: [ 403 ] }
  ME-EQP-0404: { state: passed, fingerprint: 3c749e782e4e, first: agreed, ids: [ 404 ] }
  ME-EQP-0405: { state: passed, fingerprint: 0252fc2607c2, first: agreed, ids: [ 405 ], caught: "THW has a 90 °C rating inside discharge lighting equipment, and the stem does not rule that out" }
  ME-EQP-0406: { state: passed, fingerprint: 8977205d9377, first: agreed, ids: [ 406 ] }
  ME-EQP-0407: { state: passed, fingerprint: 29ce0d339392, first: agreed, ids: [ 407 ] }
  ME-EQP-0408: { state: passed, fingerprint: 9318854c7c93, first: agreed, ids: [ 408 ] }
  ME-EQP-0409: { state: passed, fingerprint: d3f989769481, first: agreed, ids: [ 409 ] }
  ME-EQP-0410: { state: passed, fingerprint: 787e224b4cf7, first: agreed, ids: [ 410, 411, 412 ] }
  ME-EQP-0413: { state: passed, fingerprint: 1615c2e72c45, first: agreed, ids: [ 413 ] }
  ME-EQP-0414: { state: passed, fingerprint: 5ab9181e6140, first: agreed, ids: [ 414 ] }
  ME-EQP-0501: { state: disputed, fingerprint: 4a8a186ec1d8, first: agreed, ids: [], caught: "Padding: the same 125% fact as 502 and 505" }
  ME-EQP-0502: { state: passed, fingerprint: 0265d969d03e, first: agreed, ids: [ 502, 503, 504 ] }
  ME-EQP-0505: { state: passed, fingerprint: 7d8e8a3338ed, first: agreed, ids: [ 505, 506, 507 ] }
  ME-EQP-0508: { state: passed, fingerprint: ac5dda13810f, first: agreed, ids: [ 508, 509, 510 ] }
  ME-EQP-0511: { state: passed, fingerprint: 46239e0eb4cd, first: agreed, ids: [ 511, 512, 513 ] }
  ME-EQP-0514: { state: passed, fingerprint: f548e3802a9a, first: agreed, ids: [ 514, 515, 516 ] }
  ME-EQP-0517: { state: passed, fingerprint: b7532b6d8632, first: agreed, ids: [ 517, 518, 519 ], caught: "The key is 72.5% of the motor current, but the NEC states the minimum as 72%" }
  ME-EQP-0520: { state: passed, fingerprint: 232993e7c897, first: agreed, ids: [ 520, 521, 522 ] }
  ME-EQP-0523: { state: passed, fingerprint: 7e77b8037945, first: agreed, ids: [ 523 ] }
  ME-EQP-0524: { state: passed, fingerprint: ace4e17c9104, first: agreed, ids: [ 524 ] }
  ME-EQP-0601: { state: passed, fingerprint: 93771ba8cd6e, first: agreed, ids: [ 601, 602, 603 ] }
  ME-EQP-0604: { state: passed, fingerprint: 695c066f7e7b, first: agreed, ids: [ 604, 605, 606 ] }
  ME-EQP-0607: { state: passed, fingerprint: 57e211632f11, first: agreed, ids: [ 607, 608, 609 ] }
  ME-EQP-0610: { state: passed, fingerprint: 6b3db6eb911a, first: agreed, ids: [ 610, 611, 612 ] }
  ME-EQP-0613: { state: passed, fingerprint: ab340fae74f4, first: agreed, ids: [ 613, 614, 615 ] }
  ME-EQP-0616: { state: passed, fingerprint: 55a64e093cd5, first: agreed, ids: [ 616, 617, 618 ] }
  ME-EQP-0619: { state: passed, fingerprint: 17c9cb5a11a3, first: agreed, ids: [ 619, 620, 621 ] }
  ME-EQP-0622: { state: passed, fingerprint: b752f05eac28, first: agreed, ids: [ 622, 623, 624 ] }
  ME-EQP-0625: { state: passed, fingerprint: 9e6d2f96e58e, first: agreed, ids: [ 625, 626, 627 ] }
  ME-EQP-0628: { state: passed, fingerprint: 48147bb57397, first: agreed, ids: [ 628 ] }
  ME-EQP-0629: { state: passed, fingerprint: 5e62f7722ee8, first: agreed, ids: [ 629 ] }
  ME-EQP-0630: { state: passed, fingerprint: c28e1eca9593, first: agreed, ids: [ 630 ] }
  ME-EQP-0631: { state: passed, fingerprint: ee3778dde1ca, first: agreed, ids: [ 631, 632, 633 ] }
  ME-EQP-0701: { state: passed, fingerprint: d3e4c3b6449d, first: agreed, ids: [ 701, 702, 703 ], caught: The stem does not rule out the exception for an unfused horsepower-rated switch }
  ME-EQP-0704: { state: passed, fingerprint: 9e9e29ebee80, first: agreed, ids: [ 704, 705, 706 ] }
  ME-EQP-0707: { state: passed, fingerprint: 4dae06a50dfd, first: agreed, ids: [ 707 ] }
  ME-EQP-0708: { state: passed, fingerprint: 9a07020f5357, first: agreed, ids: [ 708 ] }
  ME-EQP-0709: { state: passed, fingerprint: 6b7f1be24cef, first: agreed, ids: [ 709 ] }
  ME-EQP-0710: { state: passed, fingerprint: 29595c449507, first: agreed, ids: [ 710 ] }
  ME-EQP-0711: { state: passed, fingerprint: 55a2c756f7d5, first: agreed, ids: [ 711 ] }
  ME-EQP-0712: { state: passed, fingerprint: f597d844ca4b, first: agreed, ids: [ 712 ] }
  ME-EQP-0713: { state: passed, fingerprint: c97d3e6cc2ac, first: agreed, ids: [ 713 ], caught: "The ban is stated too broadly: listed equipment that senses rotation is excepted" }
  ME-EQP-0714: { state: passed, fingerprint: b2d9188c75fb, first: agreed, ids: [ 714, 715, 716 ] }
  ME-EQP-0801: { state: disputed, fingerprint: 5bd17a5ddff0, first: agreed, ids: [], caught: "Padding: the method of 508 with other nouns, cited to the motor article" }
  ME-EQP-0804: { state: passed, fingerprint: 0397eb8d1622, first: agreed, ids: [ 804, 805, 806 ] }
  ME-EQP-0807: { state: passed, fingerprint: 8f37d14a36b6, first: agreed, ids: [ 807, 808, 809 ] }
  ME-EQP-0810: { state: passed, fingerprint: 38d223be3593, first: agreed, ids: [ 810 ] }
  ME-EQP-0811: { state: passed, fingerprint: 530a48262805, first: agreed, ids: [ 811 ] }
  ME-EQP-0812: { state: passed, fingerprint: 93091922c9f4, first: agreed, ids: [ 812, 813, 814 ] }
  ME-EQP-0815: { state: passed, fingerprint: bbe1eb48ffa0, first: agreed, ids: [ 815 ] }
  ME-EQP-0816: { state: passed, fingerprint: e8ef4a65f56d, first: agreed, ids: [ 816 ] }
  ME-EQP-0817: { state: passed, fingerprint: ab755c6eb179, first: agreed, ids: [ 817 ], caught: "The key is the only choice with fuses, which the stem names" }
  ME-EQP-0901: { state: passed, fingerprint: 7a5c723f4654, first: agreed, ids: [ 901, 902, 903 ] }
  ME-EQP-0904: { state: passed, fingerprint: 8bc43fcea1c3, first: agreed, ids: [ 904, 905, 906 ] }
  ME-EQP-0907: { state: passed, fingerprint: 4b234f7cd3fd, first: agreed, ids: [ 907, 908, 909 ] }
  ME-EQP-0910: { state: passed, fingerprint: 593b53ebc154, first: agreed, ids: [ 910 ] }
  ME-EQP-0911: { state: passed, fingerprint: db413ae9efdf, first: agreed, ids: [ 911 ] }
  ME-EQP-0912: { state: passed, fingerprint: fa6925944317, first: agreed, ids: [ 912 ] }
  ME-EQP-0913: { state: passed, fingerprint: 282b879a356a, first: agreed, ids: [ 913 ] }
  ME-EQP-0914: { state: passed, fingerprint: 5bf69d7511a3, first: agreed, ids: [ 914, 915, 916 ] }
  ME-EQP-0917: { state: passed, fingerprint: e5c4080b11fe, first: agreed, ids: [ 917 ] }
  ME-EQP-0918: { state: passed, fingerprint: e9127cc1f642, first: agreed, ids: [ 918 ] }
  ME-EQP-0919: { state: passed, fingerprint: 57359c04af7a, first: agreed, ids: [ 919 ] }
  ME-EQP-0920: { state: passed, fingerprint: b65e5aeb8cfe, first: agreed, ids: [ 920, 921, 922 ] }
  ME-EQP-1001: { state: disputed, fingerprint: 2820aa8aa11b, first: agreed, ids: [], caught: "The source is NEC Article 500, whose text was not available, so the key rests on memory" }
  ME-EQP-1002: { state: disputed, fingerprint: 77359766d55e, first: agreed, ids: [], caught: "The source is NEC Article 500, whose text was not available, so the key rests on memory" }
  ME-EQP-1003: { state: passed, fingerprint: fb239f12be78, first: agreed, ids: [ 1003 ], caught: "The explanation speaks of a flash fire, but the NEC describes these fibers as a layer fire hazard and not a flash-fire hazard" }
  ME-EQP-1004: { state: disputed, fingerprint: 1807138c68b2, first: agreed, ids: [], caught: "The source is NEC Article 505, whose text was not available, so the key rests on memory" }
  ME-EQP-1005: { state: passed, fingerprint: f5a3d22c15a7, first: agreed, ids: [ 1005 ] }
  ME-EQP-1006: { state: passed, fingerprint: af42f0ede74c, first: agreed, ids: [ 1006 ] }
  ME-EQP-1007: { state: passed, fingerprint: c4f3b20012f7, first: agreed, ids: [ 1007 ] }
  ME-EQP-1008: { state: disputed, fingerprint: bfd597ac3f84, first: agreed, ids: [], caught: "The source is NEC Article 501, whose text was not available, so the key rests on memory" }
  ME-EQP-1009: { state: passed, fingerprint: 70c5c5f27016, first: agreed, ids: [ 1009 ] }
  ME-EQP-1010: { state: passed, fingerprint: 931b1c05d3e6, first: agreed, ids: [ 1010 ] }
  ME-EQP-1011: { state: passed, fingerprint: 81e38ad0c96e, first: agreed, ids: [ 1011 ] }
  ME-EQP-1012: { state: passed, fingerprint: 161d5e53f763, first: agreed, ids: [ 1012 ] }
  ME-EQP-1013: { state: passed, fingerprint: 2c7488b3faef, first: agreed, ids: [ 1013 ] }
  ME-EQP-1014: { state: passed, fingerprint: 4a76ed4d17c2, first: agreed, ids: [ 1014 ] }
  ME-EQP-1015: { state: passed, fingerprint: 21547711cd19, first: agreed, ids: [ 1015 ] }
  ME-EQP-1101: { state: passed, fingerprint: 6cad26bd3dee, first: agreed, ids: [ 1101, 1102, 1103 ] }
  ME-EQP-1104: { state: passed, fingerprint: c0959f65bc1c, first: agreed, ids: [ 1104, 1105, 1106 ] }
  ME-EQP-1107: { state: passed, fingerprint: 4ab4d4ed1692, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-EQP-1110: { state: passed, fingerprint: 9291db57f4f1, first: agreed, ids: [ 1110, 1111, 1112 ] }
  ME-EQP-1113: { state: passed, fingerprint: 6ad19e0e788f, first: agreed, ids: [ 1113 ] }
  ME-EQP-1114: { state: passed, fingerprint: 2e65b5d4e956, first: agreed, ids: [ 1114 ] }
  ME-EQP-1115: { state: passed, fingerprint: 3b338fd19908, first: agreed, ids: [ 1115 ], caught: "The explanation calls low voltage safe in water, where a few volts can disable a swimmer" }
  ME-EQP-1116: { state: passed, fingerprint: 6ea72d6f5ad4, first: agreed, ids: [ 1116 ] }
  ME-EQP-1117: { state: passed, fingerprint: 91b948ff321b, first: agreed, ids: [ 1117 ] }
  ME-EQP-1118: { state: passed, fingerprint: ff86f7b68a0e, first: agreed, ids: [ 1118 ] }
  ME-EQP-1119: { state: passed, fingerprint: f8f76ace3390, first: agreed, ids: [ 1119 ] }
  ME-EQP-1120: { state: passed, fingerprint: b834621deb07, first: agreed, ids: [ 1120 ] }
  ME-EQP-1121: { state: passed, fingerprint: ec7d25347d4a, first: agreed, ids: [ 1121 ] }
  ME-EQP-1122: { state: passed, fingerprint: 0b9480222996, first: agreed, ids: [ 1122 ] }
  ME-EQP-1201: { state: passed, fingerprint: b2890cad9594, first: agreed, ids: [ 1201, 1202, 1203 ] }
  ME-EQP-1204: { state: passed, fingerprint: 578ca7141e96, first: agreed, ids: [ 1204, 1205, 1206 ] }
  ME-EQP-1207: { state: passed, fingerprint: 2c9c263df524, first: agreed, ids: [ 1207, 1208, 1209 ] }
  ME-EQP-1210: { state: passed, fingerprint: 7df5c9527fcc, first: agreed, ids: [ 1210 ] }
  ME-EQP-1211: { state: passed, fingerprint: 923e826b34d1, first: agreed, ids: [ 1211 ], caught: "With no wait in the stem, the inverter capacitors make a second choice live" }
  ME-EQP-1212: { state: passed, fingerprint: ec95564bbbfa, first: agreed, ids: [ 1212 ] }
  ME-EQP-1213: { state: passed, fingerprint: 496334f63e57, first: agreed, ids: [ 1213 ] }
  ME-EQP-1214: { state: passed, fingerprint: e604bc8f4fc0, first: agreed, ids: [ 1214 ] }
  ME-EQP-1215: { state: passed, fingerprint: ac4266dc3bbe, first: agreed, ids: [ 1215 ] }
  ME-EQP-1216: { state: passed, fingerprint: 4c1c78dfca3d, first: agreed, ids: [ 1216 ] }
  ME-EQP-1301: { state: passed, fingerprint: e1fd175f0837, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-EQP-1304: { state: passed, fingerprint: 76a2972f73b7, first: agreed, ids: [ 1304 ] }
  ME-EQP-1305: { state: passed, fingerprint: 9893088edc0b, first: agreed, ids: [ 1305 ] }
  ME-EQP-1306: { state: passed, fingerprint: 1b4e999fd4a0, first: agreed, ids: [ 1306 ] }
  ME-EQP-1307: { state: passed, fingerprint: e3ae7d5f5000, first: agreed, ids: [ 1307 ] }
  ME-EQP-1308: { state: passed, fingerprint: 07351bfbd13e, first: agreed, ids: [ 1308 ] }
  ME-EQP-1309: { state: passed, fingerprint: 27b654bb5bf3, first: agreed, ids: [ 1309 ] }
  ME-EQP-1310: { state: passed, fingerprint: 8041271ab137, first: agreed, ids: [ 1310 ] }
  ME-EQP-1311: { state: passed, fingerprint: 8dc74750a23f, first: agreed, ids: [ 1311 ] }
  ME-EQP-1312: { state: passed, fingerprint: 71fcfa24a02d, first: agreed, ids: [ 1312 ] }
  ME-EQP-1313: { state: passed, fingerprint: c3a788247f6c, first: agreed, ids: [ 1313 ] }
  ME-EQP-1314: { state: passed, fingerprint: 2162bb08fb17, first: agreed, ids: [ 1314 ] }
  ME-EQP-1401: { state: passed, fingerprint: d3554e233c7d, first: agreed, ids: [ 1401 ] }
  ME-EQP-1402: { state: passed, fingerprint: bf3a95d2f0dc, first: agreed, ids: [ 1402 ] }
  ME-EQP-1403: { state: passed, fingerprint: 5510a8e287f5, first: agreed, ids: [ 1403, 1404, 1405 ] }
  ME-EQP-1406: { state: passed, fingerprint: 67374443f5eb, first: agreed, ids: [ 1406 ] }
  ME-EQP-1407: { state: passed, fingerprint: a1acd514f0e5, first: agreed, ids: [ 1407 ] }
  ME-EQP-1408: { state: passed, fingerprint: cc5c20da0094, first: agreed, ids: [ 1408 ], caught: Three wrong choices that nobody would pick as a safety reason }
  ME-EQP-1409: { state: passed, fingerprint: e088f31efe68, first: agreed, ids: [ 1409 ] }
  ME-EQP-1410: { state: passed, fingerprint: c13651f1ffb2, first: agreed, ids: [ 1410 ] }
  ME-EQP-1501: { state: passed, fingerprint: e2787a21d406, first: agreed, ids: [ 1501 ], caught: The stem names the Code but there is no source }
  ME-EQP-1502: { state: passed, fingerprint: 66ba1b03bcc1, first: agreed, ids: [ 1502 ] }
  ME-EQP-1503: { state: passed, fingerprint: 46bb9e398642, first: agreed, ids: [ 1503 ] }
  ME-EQP-1504: { state: passed, fingerprint: 31b4abd40db0, first: agreed, ids: [ 1504, 1505, 1506 ] }
  ME-EQP-1507: { state: passed, fingerprint: da49483711de, first: agreed, ids: [ 1507 ] }
  ME-EQP-1508: { state: passed, fingerprint: ea24193f30fa, first: agreed, ids: [ 1508 ] }
  ME-EQP-1509: { state: passed, fingerprint: b2464b812e8f, first: agreed, ids: [ 1509 ] }
  ME-EQP-1510: { state: passed, fingerprint: 3a255ecbb970, first: agreed, ids: [ 1510 ] }
  ME-EQP-1511: { state: passed, fingerprint: 606b273f1954, first: agreed, ids: [ 1511 ] }
