# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-CMP-0101: { state: passed, fingerprint: ee2f07a907f8, first: agreed, ids: [ 101, 102, 103 ] }
  EE-CMP-0104: { state: passed, fingerprint: e5136778e7c8, first: agreed, ids: [ 104, 105, 106 ] }
  EE-CMP-0107: { state: passed, fingerprint: 7cdc2cf808fb, first: agreed, ids: [ 107, 108, 109 ] }
  EE-CMP-0110: { state: passed, fingerprint: 1b270ff0fcf2, first: agreed, ids: [ 110, 111, 112 ] }
  EE-CMP-0113: { state: passed, fingerprint: a02d4bcbb8e2, first: agreed, ids: [ 113, 114, 115 ] }
  EE-CMP-0116: { state: passed, fingerprint: 4ca254928460, first: agreed, ids: [ 116, 117, 118 ] }
  EE-CMP-0119: { state: passed, fingerprint: 45fd7685ca07, first: agreed, ids: [ 119 ] }
  EE-CMP-0120: { state: passed, fingerprint: b664a0846d8f, first: agreed, ids: [ 120 ] }
  EE-CMP-0121: { state: passed, fingerprint: cd858f8de360, first: agreed, ids: [ 121 ] }
  EE-CMP-0201: { state: passed, fingerprint: 1ac09dc96816, first: agreed, ids: [ 201, 202, 203 ] }
  EE-CMP-0204: { state: passed, fingerprint: 47aa4798220c, first: agreed, ids: [ 204, 205, 206 ] }
  EE-CMP-0207: { state: passed, fingerprint: aef166b0a3a3, first: agreed, ids: [ 207, 208, 209 ] }
  EE-CMP-0210: { state: passed, fingerprint: f1dd325fe42b, first: agreed, ids: [ 210, 211, 212 ] }
  EE-CMP-0213: { state: passed, fingerprint: 3b47b83bfe8f, first: agreed, ids: [ 213 ] }
  EE-CMP-0214: { state: passed, fingerprint: 05e3c20671a4, first: agreed, ids: [ 214 ] }
  EE-CMP-0215: { state: passed, fingerprint: 7702352a6a02, first: agreed, ids: [ 215 ] }
  EE-CMP-0216: { state: passed, fingerprint: 1fba6eb64f73, first: agreed, ids: [ 216 ] }
  EE-CMP-0301: { state: passed, fingerprint: 4d63904269d7, first: agreed, ids: [ 301 ] }
  EE-CMP-0302: { state: passed, fingerprint: eee0a23c227f, first: agreed, ids: [ 302 ] }
  EE-CMP-0303: { state: passed, fingerprint: 9cde6d2dc360, first: agreed, ids: [ 303 ] }
  EE-CMP-0304: { state: passed, fingerprint: b05a76a49469, first: agreed, ids: [ 304 ] }
  EE-CMP-0305: { state: passed, fingerprint: d69e122abe91, first: agreed, ids: [ 305, 306, 307 ] }
  EE-CMP-0308: { state: passed, fingerprint: f5dc928111e9, first: agreed, ids: [ 308 ] }
  EE-CMP-0309: { state: passed, fingerprint: 8661248d313f, first: agreed, ids: [ 309 ] }
  EE-CMP-0310: { state: passed, fingerprint: 879099c3c100, first: agreed, ids: [ 310 ] }
  EE-CMP-0401: { state: passed, fingerprint: b4ee1a415afb, first: agreed, ids: [ 401 ] }
  EE-CMP-0402: { state: passed, fingerprint: 9e20d7960f05, first: agreed, ids: [ 402 ] }
  EE-CMP-0403: { state: passed, fingerprint: f862f905be1b, first: agreed, ids: [ 403 ] }
  EE-CMP-0404: { state: passed, fingerprint: a9f3cb896171, first: agreed, ids: [ 404 ] }
  EE-CMP-0405: { state: passed, fingerprint: baf20d83cb1e, first: agreed, ids: [ 405 ] }
  EE-CMP-0406: { state: passed, fingerprint: f1d05f9e837c, first: agreed, ids: [ 406 ] }
  EE-CMP-0407: { state: passed, fingerprint: 7959058b2c7b, first: agreed, ids: [ 407 ] }
  EE-CMP-0408: { state: passed, fingerprint: 2a681cd2bb97, first: agreed, ids: [ 408 ] }
  EE-CMP-0501: { state: passed, fingerprint: d8bfa6448af4, first: agreed, ids: [ 501, 502, 503 ], caught: "In case 503 the key equals the given low output level, so skipping the subtraction still gives it" }
  EE-CMP-0504: { state: passed, fingerprint: a688c1fd2634, first: agreed, ids: [ 504, 505, 506 ] }
  EE-CMP-0507: { state: passed, fingerprint: e049973f9a64, first: agreed, ids: [ 507, 508, 509 ] }
  EE-CMP-0510: { state: passed, fingerprint: 0ef3ee02c365, first: agreed, ids: [ 510 ] }
  EE-CMP-0511: { state: passed, fingerprint: 0bd93c675571, first: agreed, ids: [ 511 ] }
  EE-CMP-0512: { state: passed, fingerprint: 71d895e012b4, first: agreed, ids: [ 512 ] }
  EE-CMP-0513: { state: passed, fingerprint: f9cde68bd863, first: agreed, ids: [ 513 ] }
  EE-CMP-0601: { state: passed, fingerprint: c75395d49abb, first: agreed, ids: [ 601 ] }
  EE-CMP-0602: { state: passed, fingerprint: 564a6c55bdbf, first: agreed, ids: [ 602 ] }
  EE-CMP-0603: { state: passed, fingerprint: 8273ef7e6cca, first: agreed, ids: [ 603 ] }
  EE-CMP-0604: { state: passed, fingerprint: ca02661f8ce9, first: agreed, ids: [ 604 ] }
  EE-CMP-0605: { state: passed, fingerprint: f08e42ae52ac, first: agreed, ids: [ 605 ] }
  EE-CMP-0606: { state: passed, fingerprint: ed2ef4121438, first: agreed, ids: [ 606, 607, 608 ] }
  EE-CMP-0609: { state: passed, fingerprint: 4ddd3f125cca, first: agreed, ids: [ 609 ] }
  EE-CMP-0610: { state: passed, fingerprint: addc76939745, first: agreed, ids: [ 610 ] }
  EE-CMP-0701: { state: passed, fingerprint: d3255d743763, first: agreed, ids: [ 701 ] }
  EE-CMP-0702: { state: passed, fingerprint: 896bceaa6ee1, first: agreed, ids: [ 702 ] }
  EE-CMP-0703: { state: passed, fingerprint: a397710da43e, first: agreed, ids: [ 703 ] }
  EE-CMP-0704: { state: passed, fingerprint: d0ec8128b022, first: agreed, ids: [ 704 ] }
  EE-CMP-0705: { state: passed, fingerprint: 17ccd0fb18d2, first: agreed, ids: [ 705 ] }
  EE-CMP-0706: { state: passed, fingerprint: 02b36b534d81, first: agreed, ids: [ 706, 707, 708 ] }
  EE-CMP-0709: { state: passed, fingerprint: eeeb71fef223, first: agreed, ids: [ 709, 710, 711 ], caught: "In case 709, pulses divided by bits (52 / 4) also gives the key" }
  EE-CMP-0712: { state: passed, fingerprint: 878e6ae66980, first: agreed, ids: [ 712, 713, 714 ] }
  EE-CMP-0715: { state: passed, fingerprint: 92e6a8e15088, first: agreed, ids: [ 715 ] }
  EE-CMP-0716: { state: passed, fingerprint: 3601cc87e798, first: agreed, ids: [ 716 ] }
  EE-CMP-0717: { state: passed, fingerprint: 6e09bea1f113, first: agreed, ids: [ 717 ] }
  EE-CMP-0801: { state: passed, fingerprint: 8b07b7999f41, first: agreed, ids: [ 801 ] }
  EE-CMP-0802: { state: passed, fingerprint: ffcf704e97ac, first: agreed, ids: [ 802 ] }
  EE-CMP-0803: { state: passed, fingerprint: e2757aa42bdb, first: agreed, ids: [ 803 ] }
  EE-CMP-0804: { state: passed, fingerprint: c87dae45b816, first: agreed, ids: [ 804 ] }
  EE-CMP-0805: { state: passed, fingerprint: 40f9c38a2567, first: agreed, ids: [ 805 ] }
  EE-CMP-0806: { state: passed, fingerprint: 895302eac79d, first: agreed, ids: [ 806 ] }
  EE-CMP-0807: { state: passed, fingerprint: 19c9b0d7e19b, first: agreed, ids: [ 807 ] }
  EE-CMP-0808: { state: passed, fingerprint: 91b91f362204, first: agreed, ids: [ 808 ] }
  EE-CMP-0809: { state: passed, fingerprint: 3696e89941d1, first: agreed, ids: [ 809 ] }
  EE-CMP-0901: { state: passed, fingerprint: e08c1221d945, first: agreed, ids: [ 901, 902, 903 ] }
  EE-CMP-0904: { state: passed, fingerprint: 5c2a0d957903, first: agreed, ids: [ 904, 905, 906 ] }
  EE-CMP-0907: { state: passed, fingerprint: 978f37c2ea1d, first: agreed, ids: [ 907, 908, 909 ] }
  EE-CMP-0910: { state: passed, fingerprint: 86c8b7b568c9, first: agreed, ids: [ 910, 911, 912 ] }
  EE-CMP-0913: { state: passed, fingerprint: e0a3af29be06, first: agreed, ids: [ 913, 914, 915 ] }
  EE-CMP-0916: { state: passed, fingerprint: a4fd5c716c79, first: agreed, ids: [ 916 ] }
  EE-CMP-0917: { state: passed, fingerprint: f039ccbd36dd, first: agreed, ids: [ 917 ] }
  EE-CMP-0918: { state: passed, fingerprint: fe0fa9184c34, first: agreed, ids: [ 918 ] }
  EE-CMP-0919: { state: passed, fingerprint: 124bffc5994a, first: agreed, ids: [ 919 ] }
  EE-CMP-1001: { state: passed, fingerprint: 74a73bd70383, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-CMP-1004: { state: passed, fingerprint: 573c45c636c4, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-CMP-1007: { state: passed, fingerprint: 9c66ae0ab209, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-CMP-1010: { state: passed, fingerprint: 9c6ef499dc0a, first: agreed, ids: [ 1010 ] }
  EE-CMP-1011: { state: passed, fingerprint: b26dea41d37e, first: agreed, ids: [ 1011 ] }
  EE-CMP-1012: { state: passed, fingerprint: d72ac0f197f0, first: agreed, ids: [ 1012 ] }
  EE-CMP-1013: { state: passed, fingerprint: 97cf2a11d1db, first: agreed, ids: [ 1013 ] }
  EE-CMP-1101: { state: passed, fingerprint: f381ebf48f3b, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-CMP-1104: { state: passed, fingerprint: e2e3cd7fc613, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-CMP-1107: { state: passed, fingerprint: 7315eb196d53, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-CMP-1110: { state: passed, fingerprint: 24b65507ca62, first: agreed, ids: [ 1110 ] }
  EE-CMP-1111: { state: passed, fingerprint: 61de573f5ac2, first: agreed, ids: [ 1111 ] }
  EE-CMP-1112: { state: passed, fingerprint: 2a32aa03b5c4, first: agreed, ids: [ 1112 ] }
  EE-CMP-1113: { state: passed, fingerprint: e70c5f1188e4, first: agreed, ids: [ 1113 ], caught: The key is the only choice that echoes the stem's words fetch and branch }
  EE-CMP-1114: { state: passed, fingerprint: 415fd8a3b8f2, first: agreed, ids: [ 1114 ] }
  EE-CMP-1115: { state: passed, fingerprint: 5ba0de32122c, first: agreed, ids: [ 1115 ] }
  EE-CMP-1116: { state: passed, fingerprint: ae442fc39c29, first: agreed, ids: [ 1116 ] }
  EE-CMP-1201: { state: passed, fingerprint: eac1dc06e69d, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-CMP-1204: { state: passed, fingerprint: d6d0446daa3b, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-CMP-1207: { state: passed, fingerprint: 35a861d9a8c7, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-CMP-1210: { state: passed, fingerprint: db88275c69b6, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-CMP-1213: { state: passed, fingerprint: f93c448f802f, first: agreed, ids: [ 1213 ] }
  EE-CMP-1214: { state: passed, fingerprint: 5346a7babdac, first: agreed, ids: [ 1214 ] }
  EE-CMP-1215: { state: passed, fingerprint: 0f0fc6058dac, first: agreed, ids: [ 1215 ] }
  EE-CMP-1301: { state: passed, fingerprint: 32f7777a931b, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-CMP-1304: { state: passed, fingerprint: 39010a505621, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-CMP-1307: { state: passed, fingerprint: dcebbb0f79aa, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-CMP-1310: { state: passed, fingerprint: 12e77fe17ffc, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-CMP-1313: { state: passed, fingerprint: 80d103b9e0c3, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-CMP-1316: { state: passed, fingerprint: 2965c4604fe3, first: agreed, ids: [ 1316 ] }
  EE-CMP-1317: { state: passed, fingerprint: 4c469f7a9f1f, first: agreed, ids: [ 1317 ] }
  EE-CMP-1318: { state: passed, fingerprint: de0b8e298f4c, first: agreed, ids: [ 1318 ] }
  EE-CMP-1319: { state: passed, fingerprint: d1c7e3d660df, first: agreed, ids: [ 1319 ] }
  EE-CMP-1320: { state: passed, fingerprint: fb624262dceb, first: agreed, ids: [ 1320 ] }
  EE-CMP-1401: { state: passed, fingerprint: 46336d091586, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-CMP-1404: { state: passed, fingerprint: b76e32c55951, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-CMP-1407: { state: passed, fingerprint: c837a27a73c7, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-CMP-1410: { state: passed, fingerprint: fe0ff7d19489, first: agreed, ids: [ 1410 ] }
  EE-CMP-1411: { state: passed, fingerprint: c0d85b2a88b3, first: agreed, ids: [ 1411 ] }
  EE-CMP-1412: { state: passed, fingerprint: 2061cb617461, first: agreed, ids: [ 1412 ] }
  EE-CMP-1413: { state: passed, fingerprint: f7d126b8f2db, first: agreed, ids: [ 1413 ], caught: The stem speaks of the count without saying that anything counts }
  EE-CMP-1414: { state: passed, fingerprint: 4fcce25e5870, first: agreed, ids: [ 1414 ] }
  EE-CMP-1501: { state: passed, fingerprint: 7deef4518395, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-CMP-1504: { state: passed, fingerprint: 401637f0bc79, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-CMP-1507: { state: passed, fingerprint: f177fc928f7e, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-CMP-1510: { state: passed, fingerprint: 4a8c5a2d8e73, first: agreed, ids: [ 1510 ] }
  EE-CMP-1511: { state: passed, fingerprint: bb6214bd9b82, first: agreed, ids: [ 1511 ] }
  EE-CMP-1512: { state: passed, fingerprint: e3eb950a994b, first: agreed, ids: [ 1512 ], caught: Reaching one server by number does not prove that the mask and routing are all right }
  EE-CMP-1513: { state: passed, fingerprint: 788259d860ff, first: agreed, ids: [ 1513 ] }
  EE-CMP-1514: { state: passed, fingerprint: 6da2e71f2499, first: agreed, ids: [ 1514 ] }
  EE-CMP-1515: { state: passed, fingerprint: db8d6d0ac489, first: agreed, ids: [ 1515 ] }
  EE-CMP-1516: { state: passed, fingerprint: d874ef80f7fa, first: agreed, ids: [ 1516 ] }
