# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 1401, 1402, 1403 ]
problems:
  EE-ODE-0101: { state: passed, fingerprint: 5cee90d84680, first: agreed, ids: [ 101 ] }
  EE-ODE-0102: { state: passed, fingerprint: 6c00dca352e7, first: agreed, ids: [ 102 ] }
  EE-ODE-0103: { state: passed, fingerprint: 8c0c19c8e570, first: agreed, ids: [ 103 ] }
  EE-ODE-0104: { state: passed, fingerprint: 181ad09ec342, first: agreed, ids: [ 104 ] }
  EE-ODE-0105: { state: passed, fingerprint: e3d525e21126, first: agreed, ids: [ 105 ] }
  EE-ODE-0106: { state: passed, fingerprint: 6d55ea179438, first: agreed, ids: [ 106 ] }
  EE-ODE-0107: { state: passed, fingerprint: 525e03dddeda, first: agreed, ids: [ 107 ] }
  EE-ODE-0108: { state: passed, fingerprint: 9708c9fe492c, first: agreed, ids: [ 108, 109, 110 ] }
  EE-ODE-0111: { state: passed, fingerprint: 2f83cb96a6ea, first: agreed, ids: [ 111, 112, 113 ] }
  EE-ODE-0201: { state: passed, fingerprint: 44d0e1181f92, first: agreed, ids: [ 201 ] }
  EE-ODE-0202: { state: passed, fingerprint: 291db1771952, first: agreed, ids: [ 202 ] }
  EE-ODE-0203: { state: passed, fingerprint: 15a32c41b30c, first: agreed, ids: [ 203, 204, 205, 206 ] }
  EE-ODE-0207: { state: passed, fingerprint: 300c76de3a25, first: agreed, ids: [ 207, 208, 209 ] }
  EE-ODE-0210: { state: passed, fingerprint: 392a13ade913, first: agreed, ids: [ 210 ] }
  EE-ODE-0211: { state: passed, fingerprint: 74d568bf85dd, first: agreed, ids: [ 211 ] }
  EE-ODE-0212: { state: passed, fingerprint: c1375b5d12aa, first: agreed, ids: [ 212, 213, 214 ] }
  EE-ODE-0215: { state: passed, fingerprint: 824db95e16b1, first: agreed, ids: [ 215 ] }
  EE-ODE-0216: { state: passed, fingerprint: 13a05338c14e, first: agreed, ids: [ 216 ] }
  EE-ODE-0301: { state: passed, fingerprint: 25bd7019f82f, first: agreed, ids: [ 301 ] }
  EE-ODE-0302: { state: passed, fingerprint: 45edd6858897, first: agreed, ids: [ 302, 303, 304 ] }
  EE-ODE-0305: { state: passed, fingerprint: 45ac081162ae, first: agreed, ids: [ 305 ] }
  EE-ODE-0306: { state: passed, fingerprint: 10c4cac1cbf1, first: agreed, ids: [ 306, 307, 308 ] }
  EE-ODE-0309: { state: passed, fingerprint: d494f24b1cf6, first: agreed, ids: [ 309, 310, 311 ] }
  EE-ODE-0312: { state: passed, fingerprint: 79a88b18469b, first: agreed, ids: [ 312 ] }
  EE-ODE-0313: { state: passed, fingerprint: f1eaa9080124, first: agreed, ids: [ 313 ] }
  EE-ODE-0314: { state: passed, fingerprint: "071761774189", first: agreed, ids: [ 314 ] }
  EE-ODE-0401: { state: passed, fingerprint: 976042f2f00f, first: agreed, ids: [ 401 ] }
  EE-ODE-0402: { state: passed, fingerprint: a187981569f4, first: agreed, ids: [ 402 ] }
  EE-ODE-0403: { state: passed, fingerprint: d0b7dbadfa0d, first: agreed, ids: [ 403, 404, 405 ] }
  EE-ODE-0406: { state: passed, fingerprint: 5ea3d003600c, first: agreed, ids: [ 406, 407, 408 ] }
  EE-ODE-0409: { state: passed, fingerprint: 279b81ca63bb, first: agreed, ids: [ 409, 410, 411 ] }
  EE-ODE-0412: { state: passed, fingerprint: 7f88cc0a9b10, first: agreed, ids: [ 412 ] }
  EE-ODE-0413: { state: passed, fingerprint: ea7453d104bc, first: agreed, ids: [ 413 ] }
  EE-ODE-0414: { state: passed, fingerprint: 7858cb8c167f, first: agreed, ids: [ 414 ] }
  EE-ODE-0415: { state: passed, fingerprint: b3303b4f17e8, first: agreed, ids: [ 415, 416, 417 ] }
  EE-ODE-0501: { state: passed, fingerprint: afcc3255ead6, first: agreed, ids: [ 501, 502, 503 ] }
  EE-ODE-0504: { state: passed, fingerprint: f7a2ab32e4fb, first: agreed, ids: [ 504, 505, 506 ] }
  EE-ODE-0507: { state: passed, fingerprint: f57beef0fc97, first: agreed, ids: [ 507, 508, 509, 510 ] }
  EE-ODE-0511: { state: passed, fingerprint: 5a818691c1bb, first: agreed, ids: [ 511, 512, 513 ] }
  EE-ODE-0514: { state: passed, fingerprint: 5e65c0e47df3, first: agreed, ids: [ 514, 515, 516 ] }
  EE-ODE-0517: { state: passed, fingerprint: 62881da0ea9e, first: agreed, ids: [ 517, 518, 519 ] }
  EE-ODE-0520: { state: passed, fingerprint: 0c75416b7a01, first: agreed, ids: [ 520, 521, 522 ] }
  EE-ODE-0523: { state: passed, fingerprint: ba94c84ab06f, first: agreed, ids: [ 523, 524, 525 ] }
  EE-ODE-0526: { state: passed, fingerprint: 83cf7d0fa81d, first: agreed, ids: [ 526 ] }
  EE-ODE-0527: { state: passed, fingerprint: 3d5bf985c3ec, first: agreed, ids: [ 527 ], caught: '"whatever the start" is too broad: a start above 450 never reaches the peak rate' }
  EE-ODE-0601: { state: passed, fingerprint: 0aabd18c33fa, first: agreed, ids: [ 601, 602, 603, 604 ] }
  EE-ODE-0605: { state: passed, fingerprint: eff5c656be81, first: agreed, ids: [ 605, 606, 607 ] }
  EE-ODE-0608: { state: passed, fingerprint: 6fd79dd8bfd8, first: agreed, ids: [ 608, 609, 610 ] }
  EE-ODE-0611: { state: passed, fingerprint: 5a6e29cb348d, first: agreed, ids: [ 611 ] }
  EE-ODE-0612: { state: passed, fingerprint: 8754b2be9f2f, first: agreed, ids: [ 612 ] }
  EE-ODE-0613: { state: passed, fingerprint: 49feece044d5, first: agreed, ids: [ 613, 614, 615 ] }
  EE-ODE-0616: { state: passed, fingerprint: 7423dfc48dbe, first: agreed, ids: [ 616, 617, 618 ] }
  EE-ODE-0619: { state: passed, fingerprint: 24537ca10abd, first: agreed, ids: [ 619, 620, 621 ], caught: 'the working calls the initial retarding torque "starting torque", which means something else for a machine' }
  EE-ODE-0622: { state: passed, fingerprint: c23097d6ea85, first: agreed, ids: [ 622, 623, 624 ] }
  EE-ODE-0701: { state: passed, fingerprint: 1b638b972ba9, first: agreed, ids: [ 701 ] }
  EE-ODE-0702: { state: passed, fingerprint: 6abece7cda1b, first: agreed, ids: [ 702 ] }
  EE-ODE-0703: { state: passed, fingerprint: 8c8c4dfbe1fc, first: agreed, ids: [ 703 ] }
  EE-ODE-0704: { state: passed, fingerprint: 26fbb7b7649b, first: agreed, ids: [ 704, 705, 706 ] }
  EE-ODE-0707: { state: passed, fingerprint: f2f2b8b19502, first: agreed, ids: [ 707 ] }
  EE-ODE-0708: { state: passed, fingerprint: 5bd4a292c6b8, first: agreed, ids: [ 708 ] }
  EE-ODE-0709: { state: passed, fingerprint: bdea8e65ec20, first: agreed, ids: [ 709, 710, 711 ] }
  EE-ODE-0712: { state: passed, fingerprint: 90fc58d33a1a, first: agreed, ids: [ 712 ] }
  EE-ODE-0801: { state: passed, fingerprint: 2f8fe6e31fdd, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ODE-0804: { state: passed, fingerprint: dfd85802770c, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ODE-0807: { state: passed, fingerprint: 2ff7f72b59f8, first: agreed, ids: [ 807, 808, 809 ] }
  EE-ODE-0810: { state: passed, fingerprint: adae3439bc6e, first: agreed, ids: [ 810, 811, 812 ] }
  EE-ODE-0813: { state: passed, fingerprint: e7e3951fd9d7, first: agreed, ids: [ 813 ] }
  EE-ODE-0814: { state: passed, fingerprint: 9aec6232e501, first: agreed, ids: [ 814 ] }
  EE-ODE-0815: { state: passed, fingerprint: 655753b70676, first: agreed, ids: [ 815 ] }
  EE-ODE-0816: { state: passed, fingerprint: ce55b2ab7966, first: agreed, ids: [ 816 ] }
  EE-ODE-0817: { state: passed, fingerprint: db380fe316b2, first: agreed, ids: [ 817 ] }
  EE-ODE-0901: { state: passed, fingerprint: e225826b27c1, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ODE-0904: { state: passed, fingerprint: f49fb0db36f8, first: agreed, ids: [ 904, 905, 906 ] }
  EE-ODE-0907: { state: passed, fingerprint: 89183765463c, first: agreed, ids: [ 907, 908, 909 ] }
  EE-ODE-0910: { state: passed, fingerprint: 9db6dcaf9df5, first: agreed, ids: [ 910, 911, 912 ] }
  EE-ODE-0913: { state: passed, fingerprint: a7c848a62d29, first: agreed, ids: [ 913 ] }
  EE-ODE-0914: { state: passed, fingerprint: 730d6ad386ae, first: agreed, ids: [ 914 ] }
  EE-ODE-0915: { state: passed, fingerprint: 1aa7225a8b16, first: agreed, ids: [ 915 ] }
  EE-ODE-0916: { state: passed, fingerprint: cdadc9d1143e, first: agreed, ids: [ 916 ] }
  EE-ODE-0917: { state: passed, fingerprint: 98d90a126a5a, first: agreed, ids: [ 917 ] }
  EE-ODE-0918: { state: passed, fingerprint: 348a47493dcb, first: agreed, ids: [ 918 ], caught: "the rule is misstated: the extra x is needed when any term of the trial solves the homogeneous equation; notes call non-roots roots" }
  EE-ODE-1001: { state: passed, fingerprint: 6db7d9c9503e, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ODE-1004: { state: passed, fingerprint: b32428a4bb0a, first: agreed, ids: [ 1004 ] }
  EE-ODE-1005: { state: passed, fingerprint: 3fb82169bb69, first: agreed, ids: [ 1005 ], caught: the key stands out as the only choice with no exponential }
  EE-ODE-1006: { state: passed, fingerprint: cf444b0d0a9e, first: agreed, ids: [ 1006, 1007, 1008 ] }
  EE-ODE-1009: { state: passed, fingerprint: 2065cf1c4051, first: agreed, ids: [ 1009, 1010, 1011 ] }
  EE-ODE-1012: { state: passed, fingerprint: b0d77cb257c8, first: agreed, ids: [ 1012 ] }
  EE-ODE-1013: { state: passed, fingerprint: cb016e488ea2, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-ODE-1016: { state: passed, fingerprint: 1d0cd80f4d38, first: agreed, ids: [ 1016 ] }
  EE-ODE-1017: { state: passed, fingerprint: 55af186d4472, first: agreed, ids: [ 1017, 1018, 1019 ] }
  EE-ODE-1101: { state: passed, fingerprint: 5b23ac66989a, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-ODE-1104: { state: passed, fingerprint: 2c5527ed02b0, first: agreed, ids: [ 1104, 1105, 1106 ], caught: unrealistic 7 to 10 mm amplitudes; in two cases the force in the mounts exceeds the weight of the machine }
  EE-ODE-1107: { state: passed, fingerprint: b2a09bc5e277, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ODE-1110: { state: passed, fingerprint: 52f434e47c59, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-ODE-1113: { state: passed, fingerprint: b79309ee7202, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-ODE-1116: { state: passed, fingerprint: ebbdddc0e712, first: agreed, ids: [ 1116 ] }
  EE-ODE-1117: { state: passed, fingerprint: 08845c778115, first: agreed, ids: [ 1117 ] }
  EE-ODE-1118: { state: passed, fingerprint: a17a401267fa, first: agreed, ids: [ 1118 ] }
  EE-ODE-1119: { state: passed, fingerprint: 4707b824b246, first: agreed, ids: [ 1119 ], caught: the amplitude F/(k − mω²) is given for light damping without saying that it fails near resonance }
  EE-ODE-1201: { state: passed, fingerprint: 35f920460e30, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ODE-1204: { state: passed, fingerprint: 577a4ce8251f, first: agreed, ids: [ 1204 ] }
  EE-ODE-1205: { state: passed, fingerprint: 26ad460c5c2a, first: agreed, ids: [ 1205 ] }
  EE-ODE-1206: { state: passed, fingerprint: 89011436b93e, first: agreed, ids: [ 1206 ] }
  EE-ODE-1207: { state: passed, fingerprint: 1192a922e235, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-ODE-1210: { state: passed, fingerprint: 1bdfcd085c15, first: agreed, ids: [ 1210, 1211, 1212 ], caught: "the key stands out in every case, about nine or more times every wrong choice" }
  EE-ODE-1213: { state: passed, fingerprint: 480e56194a8f, first: agreed, ids: [ 1213 ] }
  EE-ODE-1214: { state: passed, fingerprint: c6af5eb2610a, first: agreed, ids: [ 1214 ] }
  EE-ODE-1215: { state: passed, fingerprint: 787795d3fe33, first: agreed, ids: [ 1215 ] }
  EE-ODE-1301: { state: passed, fingerprint: 8808483bad69, first: agreed, ids: [ 1301, 1302, 1303, 1304 ] }
  EE-ODE-1305: { state: passed, fingerprint: 85098a2dc608, first: agreed, ids: [ 1305, 1306, 1307 ] }
  EE-ODE-1308: { state: passed, fingerprint: 9f8419a6a41e, first: agreed, ids: [ 1308 ] }
  EE-ODE-1309: { state: passed, fingerprint: 12e1f3ee2780, first: agreed, ids: [ 1309 ] }
  EE-ODE-1310: { state: passed, fingerprint: b904dca0b42f, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-ODE-1313: { state: passed, fingerprint: 599813b94ace, first: agreed, ids: [ 1313 ] }
  EE-ODE-1314: { state: passed, fingerprint: 8a5d85c5581a, first: agreed, ids: [ 1314, 1315, 1316 ] }
  EE-ODE-1317: { state: passed, fingerprint: dc5578b42143, first: agreed, ids: [ 1317, 1318, 1319 ] }
  EE-ODE-1320: { state: passed, fingerprint: 2d0fe27e36ba, first: agreed, ids: [ 1320 ], caught: '"a derivative multiplies the transform by s" is stated without the zero initial value that it needs' }
  EE-ODE-1401: { state: passed, fingerprint: e05ed512c56f, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-ODE-1404: { state: passed, fingerprint: 9ed0de8d2f57, first: agreed, ids: [ 1404 ] }
  EE-ODE-1405: { state: passed, fingerprint: 36264a37d22f, first: agreed, ids: [ 1405 ], caught: the key stands out as the only choice with no first-derivative term }
  EE-ODE-1406: { state: passed, fingerprint: 5b6953e2b3ec, first: agreed, ids: [ 1406 ] }
  EE-ODE-1407: { state: passed, fingerprint: 82868f102e38, first: agreed, ids: [ 1407 ] }
  EE-ODE-1408: { state: passed, fingerprint: afbd4aa76136, first: agreed, ids: [ 1408, 1409, 1410 ], caught: "the stem says that fresh water flows from A into B and out of B, but that flow is the dyed mixture" }
  EE-ODE-1411: { state: passed, fingerprint: 3d9ff8ebd5ee, first: agreed, ids: [ 1411, 1412, 1413 ] }
  EE-ODE-1414: { state: passed, fingerprint: 3561e97e931c, first: agreed, ids: [ 1414, 1415, 1416 ] }
  EE-ODE-1417: { state: passed, fingerprint: 105499278df7, first: agreed, ids: [ 1417 ] }
  EE-ODE-1418: { state: passed, fingerprint: 3239984466d5, first: agreed, ids: [ 1418 ] }
