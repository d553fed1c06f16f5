# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-MGT-0101: { state: passed, fingerprint: 74bab75a4c16, first: agreed, ids: [ 101 ] }
  EE-MGT-0102: { state: passed, fingerprint: 0f5a16006b03, first: agreed, ids: [ 102 ] }
  EE-MGT-0103: { state: passed, fingerprint: 679233965e2b, first: agreed, ids: [ 103 ] }
  EE-MGT-0104: { state: passed, fingerprint: 18a97bf58107, first: agreed, ids: [ 104, 105, 106 ], caught: Ignoring the weights gives 89 against a key of 88.7 in the first case; that real mistake was missing and a contrived one offered }
  EE-MGT-0107: { state: passed, fingerprint: 45da2700e649, first: agreed, ids: [ 107 ] }
  EE-MGT-0108: { state: passed, fingerprint: 57f54e38bbcb, first: agreed, ids: [ 108 ] }
  EE-MGT-0109: { state: passed, fingerprint: 70846163cf52, first: agreed, ids: [ 109 ] }
  EE-MGT-0110: { state: passed, fingerprint: c1186ac07651, first: agreed, ids: [ 110 ] }
  EE-MGT-0111: { state: passed, fingerprint: 9eaca7d650ea, first: agreed, ids: [ 111 ], caught: "The key was the only detailed choice, among strawmen" }
  EE-MGT-0201: { state: passed, fingerprint: 665bd21d66f2, first: agreed, ids: [ 201 ] }
  EE-MGT-0202: { state: passed, fingerprint: bf64ac168678, first: agreed, ids: [ 202 ] }
  EE-MGT-0203: { state: passed, fingerprint: d6b8db8a1c0b, first: agreed, ids: [ 203 ] }
  EE-MGT-0204: { state: passed, fingerprint: b5b158249ac0, first: agreed, ids: [ 204 ] }
  EE-MGT-0205: { state: passed, fingerprint: fc75dea3005f, first: agreed, ids: [ 205 ] }
  EE-MGT-0206: { state: passed, fingerprint: 46d36849cf56, first: agreed, ids: [ 206, 207, 208 ] }
  EE-MGT-0209: { state: passed, fingerprint: b7e2deb1ccd2, first: agreed, ids: [ 209 ] }
  EE-MGT-0210: { state: passed, fingerprint: 135811933ce4, first: agreed, ids: [ 210 ] }
  EE-MGT-0301: { state: passed, fingerprint: a6aa12180d14, first: agreed, ids: [ 301 ] }
  EE-MGT-0302: { state: passed, fingerprint: 4f204630f8a3, first: agreed, ids: [ 302 ] }
  EE-MGT-0303: { state: passed, fingerprint: 5e4ce11bbb2d, first: agreed, ids: [ 303 ] }
  EE-MGT-0304: { state: passed, fingerprint: 19030253c0fa, first: agreed, ids: [ 304 ] }
  EE-MGT-0305: { state: passed, fingerprint: d4bca8f7fefe, first: agreed, ids: [ 305 ] }
  EE-MGT-0306: { state: passed, fingerprint: e339120eb37d, first: agreed, ids: [ 306 ] }
  EE-MGT-0307: { state: passed, fingerprint: 190e51215ac7, first: agreed, ids: [ 307 ] }
  EE-MGT-0308: { state: passed, fingerprint: ccb9e3fd7027, first: agreed, ids: [ 308, 309, 310 ] }
  EE-MGT-0401: { state: passed, fingerprint: 422fb5635c13, first: agreed, ids: [ 401, 402, 403, 404 ] }
  EE-MGT-0405: { state: passed, fingerprint: b357b01550e9, first: agreed, ids: [ 405, 406, 407 ] }
  EE-MGT-0408: { state: passed, fingerprint: c1d77f600a49, first: agreed, ids: [ 408, 409, 410 ] }
  EE-MGT-0411: { state: passed, fingerprint: 773b7c1fbb8d, first: agreed, ids: [ 411 ] }
  EE-MGT-0412: { state: passed, fingerprint: 69d62b7acda9, first: agreed, ids: [ 412, 413, 414 ] }
  EE-MGT-0415: { state: passed, fingerprint: e1d30ca2f5f9, first: agreed, ids: [ 415, 416, 417 ] }
  EE-MGT-0418: { state: passed, fingerprint: 46be28b8d8c2, first: agreed, ids: [ 418, 419, 420 ], caught: One wrong choice was a contrived double mistake in which delays shorten the project }
  EE-MGT-0421: { state: passed, fingerprint: fb20f171a389, first: agreed, ids: [ 421 ] }
  EE-MGT-0422: { state: passed, fingerprint: 6d18321c5180, first: agreed, ids: [ 422 ] }
  EE-MGT-0423: { state: passed, fingerprint: 43c294060649, first: agreed, ids: [ 423 ] }
  EE-MGT-0501: { state: passed, fingerprint: 7ab1f7950e24, first: agreed, ids: [ 501, 502, 503 ] }
  EE-MGT-0504: { state: passed, fingerprint: 51f81a1d9fbd, first: agreed, ids: [ 504, 505, 506 ] }
  EE-MGT-0507: { state: passed, fingerprint: 91c876a083ab, first: agreed, ids: [ 507, 508, 509 ] }
  EE-MGT-0510: { state: passed, fingerprint: 7c4249e4e08a, first: agreed, ids: [ 510, 511, 512 ] }
  EE-MGT-0513: { state: passed, fingerprint: f5830e9b2b58, first: agreed, ids: [ 513 ] }
  EE-MGT-0514: { state: passed, fingerprint: 9452596ef52e, first: agreed, ids: [ 514 ] }
  EE-MGT-0601: { state: passed, fingerprint: f3fb5abe1b9c, first: agreed, ids: [ 601, 602, 603 ] }
  EE-MGT-0604: { state: passed, fingerprint: c70682ce4f8b, first: agreed, ids: [ 604, 605, 606 ] }
  EE-MGT-0607: { state: passed, fingerprint: 38a363235def, first: agreed, ids: [ 607 ] }
  EE-MGT-0608: { state: passed, fingerprint: 6f240a24ca4b, first: agreed, ids: [ 608 ] }
  EE-MGT-0609: { state: passed, fingerprint: cf4a2cdf7e51, first: agreed, ids: [ 609 ] }
  EE-MGT-0610: { state: passed, fingerprint: 887eb4d5a739, first: agreed, ids: [ 610, 611, 612 ] }
  EE-MGT-0613: { state: passed, fingerprint: 8dbf61a533f0, first: agreed, ids: [ 613, 614, 615 ] }
  EE-MGT-0701: { state: passed, fingerprint: 502f989cfc01, first: agreed, ids: [ 701 ] }
  EE-MGT-0702: { state: passed, fingerprint: 28cb3cf039cd, first: agreed, ids: [ 702, 703, 704 ] }
  EE-MGT-0705: { state: passed, fingerprint: 611a2d933aae, first: agreed, ids: [ 705, 706, 707 ] }
  EE-MGT-0708: { state: passed, fingerprint: e3c4559105ec, first: agreed, ids: [ 708, 709, 710 ] }
  EE-MGT-0711: { state: passed, fingerprint: 4aaabf9218b6, first: agreed, ids: [ 711, 712, 713 ] }
  EE-MGT-0714: { state: passed, fingerprint: 4d1dd7fb00fc, first: agreed, ids: [ 714, 715, 716 ] }
  EE-MGT-0717: { state: passed, fingerprint: c4439aba36b8, first: agreed, ids: [ 717, 718, 719 ] }
  EE-MGT-0720: { state: passed, fingerprint: 97ffa366a30a, first: agreed, ids: [ 720 ] }
  EE-MGT-0721: { state: passed, fingerprint: d25b788993b7, first: agreed, ids: [ 721 ] }
  EE-MGT-0722: { state: passed, fingerprint: 04749ca55534, first: agreed, ids: [ 722 ] }
  EE-MGT-0723: { state: passed, fingerprint: 007e57b40679, first: agreed, ids: [ 723 ] }
  EE-MGT-0801: { state: passed, fingerprint: df5ca56c38d3, first: agreed, ids: [ 801 ], caught: "The explanation implied that mitigation always lowers probability, but it may lower only the impact" }
  EE-MGT-0802: { state: passed, fingerprint: e061467feba0, first: agreed, ids: [ 802, 803, 804 ] }
  EE-MGT-0805: { state: passed, fingerprint: 774f17741736, first: agreed, ids: [ 805, 806, 807 ], caught: "The stem could be read as asking for the value once the sensor works, which was a wrong choice" }
  EE-MGT-0808: { state: passed, fingerprint: 98a4d2c0fe21, first: agreed, ids: [ 808 ] }
  EE-MGT-0809: { state: passed, fingerprint: d6996f85575a, first: agreed, ids: [ 809 ] }
  EE-MGT-0810: { state: passed, fingerprint: 83756f9137e5, first: agreed, ids: [ 810 ] }
  EE-MGT-0811: { state: passed, fingerprint: c12893b53801, first: agreed, ids: [ 811 ] }
  EE-MGT-0812: { state: passed, fingerprint: 6616814ecad6, first: agreed, ids: [ 812 ] }
  EE-MGT-0901: { state: passed, fingerprint: b7096db95b34, first: agreed, ids: [ 901 ] }
  EE-MGT-0902: { state: passed, fingerprint: f8c6b846e9b8, first: agreed, ids: [ 902 ] }
  EE-MGT-0903: { state: passed, fingerprint: 1569827b5b54, first: agreed, ids: [ 903 ] }
  EE-MGT-0904: { state: passed, fingerprint: ff6ecdc4c6bb, first: agreed, ids: [ 904 ] }
  EE-MGT-0905: { state: passed, fingerprint: b80944566a69, first: agreed, ids: [ 905 ] }
  EE-MGT-0906: { state: passed, fingerprint: a7e8b1f5389f, first: agreed, ids: [ 906 ] }
  EE-MGT-0907: { state: passed, fingerprint: 2a53fc02cd7b, first: agreed, ids: [ 907, 908, 909 ] }
  EE-MGT-1001: { state: passed, fingerprint: 252911125db4, first: agreed, ids: [ 1001 ] }
  EE-MGT-1002: { state: passed, fingerprint: 8041c64821af, first: agreed, ids: [ 1002 ] }
  EE-MGT-1003: { state: passed, fingerprint: 425c23492395, first: agreed, ids: [ 1003 ] }
  EE-MGT-1004: { state: passed, fingerprint: cec0c49d2e52, first: agreed, ids: [ 1004 ] }
  EE-MGT-1005: { state: passed, fingerprint: 51a27c839f26, first: agreed, ids: [ 1005 ] }
  EE-MGT-1006: { state: passed, fingerprint: 538b01d6bc22, first: agreed, ids: [ 1006 ] }
  EE-MGT-1007: { state: passed, fingerprint: 61f66119926c, first: agreed, ids: [ 1007 ], caught: "The key was the only choice naming the eager buyers in the stem, so it needed no knowledge of a pivot" }
  EE-MGT-1008: { state: passed, fingerprint: 77b25d483174, first: agreed, ids: [ 1008 ] }
  EE-MGT-1101: { state: passed, fingerprint: 4a4e91fadec3, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-MGT-1104: { state: passed, fingerprint: 763ee0d2834a, first: agreed, ids: [ 1104 ] }
  EE-MGT-1105: { state: passed, fingerprint: 6b867a17ae9b, first: agreed, ids: [ 1105 ] }
  EE-MGT-1106: { state: passed, fingerprint: 19e2e20926a5, first: agreed, ids: [ 1106 ] }
  EE-MGT-1107: { state: passed, fingerprint: ddeb9e56e3f2, first: agreed, ids: [ 1107 ] }
  EE-MGT-1108: { state: passed, fingerprint: 615aea5102c5, first: agreed, ids: [ 1108 ] }
  EE-MGT-1109: { state: passed, fingerprint: 9779fdf3a473, first: agreed, ids: [ 1109, 1110, 1111 ] }
  EE-MGT-1112: { state: passed, fingerprint: 9f3e0e05e7f8, first: agreed, ids: [ 1112, 1113, 1114 ] }
  EE-MGT-1115: { state: passed, fingerprint: cff67a083a14, first: agreed, ids: [ 1115 ] }
  EE-MGT-1201: { state: passed, fingerprint: e20455496edd, first: agreed, ids: [ 1201 ] }
  EE-MGT-1202: { state: passed, fingerprint: 8b2a85f22d18, first: agreed, ids: [ 1202 ] }
  EE-MGT-1203: { state: passed, fingerprint: 90e2be0986ad, first: agreed, ids: [ 1203, 1204, 1205 ] }
  EE-MGT-1206: { state: passed, fingerprint: 53aba80b978c, first: agreed, ids: [ 1206, 1207, 1208 ] }
  EE-MGT-1209: { state: passed, fingerprint: 1ec8ffa35d49, first: agreed, ids: [ 1209, 1210, 1211 ] }
  EE-MGT-1212: { state: passed, fingerprint: 44c008141847, first: agreed, ids: [ 1212, 1213, 1214 ] }
  EE-MGT-1215: { state: passed, fingerprint: 537e9cd3eef2, first: agreed, ids: [ 1215 ] }
  EE-MGT-1216: { state: passed, fingerprint: 46c007084d33, first: agreed, ids: [ 1216 ] }
  EE-MGT-1301: { state: passed, fingerprint: 4a90563f190c, first: agreed, ids: [ 1301 ], caught: "Law key with no source; a note called any disclosure prior art, ignoring the grace period for the inventor" }
  EE-MGT-1302: { state: passed, fingerprint: 63232bccb44b, first: agreed, ids: [ 1302 ], caught: Law key with no source }
  EE-MGT-1303: { state: passed, fingerprint: cbf7010ac077, first: agreed, ids: [ 1303 ], caught: Law key with no source }
  EE-MGT-1304: { state: passed, fingerprint: 62d4550625ea, first: agreed, ids: [ 1304 ], caught: Law key with no source }
  EE-MGT-1305: { state: passed, fingerprint: 7dcd72054fa6, first: agreed, ids: [ 1305 ] }
  EE-MGT-1306: { state: passed, fingerprint: bf783c6837df, first: agreed, ids: [ 1306 ], caught: The key was the only choice that echoed Japan from the stem }
  EE-MGT-1307: { state: passed, fingerprint: 532308df4b8a, first: agreed, ids: [ 1307 ], caught: Law key with no source }
  EE-MGT-1308: { state: passed, fingerprint: 7627395c5e85, first: agreed, ids: [ 1308 ], caught: Law key with no source }
  EE-MGT-1309: { state: passed, fingerprint: 9dee2347be2d, first: agreed, ids: [ 1309 ], caught: Law key with no source }
  EE-MGT-1310: { state: passed, fingerprint: f1803308c92e, first: agreed, ids: [ 1310 ] }
