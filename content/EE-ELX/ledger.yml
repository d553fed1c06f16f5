# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 1307, 1308, 1309 ]
problems:
  EE-ELX-0101: { state: passed, fingerprint: 1665aa1d6007, first: agreed, ids: [ 101, 102, 103 ] }
  EE-ELX-0104: { state: passed, fingerprint: fd62cb55b42b, first: agreed, ids: [ 104, 105, 106 ] }
  EE-ELX-0107: { state: passed, fingerprint: 92b0587f89ac, first: agreed, ids: [ 107, 108, 109 ] }
  EE-ELX-0110: { state: passed, fingerprint: f54d895d33f0, first: agreed, ids: [ 110 ] }
  EE-ELX-0111: { state: passed, fingerprint: f50c6620b303, first: agreed, ids: [ 111 ] }
  EE-ELX-0112: { state: passed, fingerprint: c38040d63d1b, first: agreed, ids: [ 112 ] }
  EE-ELX-0113: { state: passed, fingerprint: 3073aef3d55f, first: agreed, ids: [ 113 ] }
  EE-ELX-0114: { state: passed, fingerprint: f3f2a733bfbd, first: agreed, ids: [ 114 ] }
  EE-ELX-0201: { state: passed, fingerprint: e5a2c1292f52, first: agreed, ids: [ 201, 202, 203 ], caught: One case reads "A 18 V". }
  EE-ELX-0204: { state: passed, fingerprint: d966b1a84b6c, first: agreed, ids: [ 204, 205, 206 ] }
  EE-ELX-0207: { state: passed, fingerprint: 2b5bd38276ff, first: agreed, ids: [ 207, 208, 209 ] }
  EE-ELX-0210: { state: passed, fingerprint: 55325d31b814, first: agreed, ids: [ 210, 211, 212 ] }
  EE-ELX-0213: { state: passed, fingerprint: d26d8e9e9c6f, first: agreed, ids: [ 213, 214, 215 ], caught: 'One case reads "a 18 V", and the working uses R1 and R2, which the stem never names.' }
  EE-ELX-0216: { state: passed, fingerprint: d384c4115924, first: agreed, ids: [ 216 ] }
  EE-ELX-0217: { state: passed, fingerprint: f4d715a0583d, first: agreed, ids: [ 217 ] }
  EE-ELX-0218: { state: passed, fingerprint: c515c0d7dcdd, first: agreed, ids: [ 218 ] }
  EE-ELX-0301: { state: passed, fingerprint: eaa7ea8e2450, first: agreed, ids: [ 301, 302, 303 ] }
  EE-ELX-0304: { state: passed, fingerprint: 856757e9e274, first: agreed, ids: [ 304, 305, 306 ] }
  EE-ELX-0307: { state: passed, fingerprint: 2b1336d68986, first: agreed, ids: [ 307, 308, 309 ] }
  EE-ELX-0310: { state: passed, fingerprint: a8bec5ad7ac1, first: agreed, ids: [ 310, 311, 312 ] }
  EE-ELX-0313: { state: passed, fingerprint: b68cd4821b9b, first: agreed, ids: [ 313 ] }
  EE-ELX-0314: { state: passed, fingerprint: 572e0e3d51ce, first: agreed, ids: [ 314 ] }
  EE-ELX-0315: { state: passed, fingerprint: 38ed992e2684, first: agreed, ids: [ 315 ] }
  EE-ELX-0401: { state: passed, fingerprint: 9b9caa9f0b6e, first: agreed, ids: [ 401, 402, 403 ] }
  EE-ELX-0404: { state: passed, fingerprint: 83d03fdde135, first: agreed, ids: [ 404, 405, 406 ] }
  EE-ELX-0407: { state: passed, fingerprint: eef602c4f063, first: agreed, ids: [ 407, 408, 409 ] }
  EE-ELX-0410: { state: passed, fingerprint: 5ab713fcf93e, first: agreed, ids: [ 410 ] }
  EE-ELX-0411: { state: passed, fingerprint: 609dad37da99, first: agreed, ids: [ 411 ] }
  EE-ELX-0412: { state: passed, fingerprint: 5508f7aaf446, first: agreed, ids: [ 412 ] }
  EE-ELX-0501: { state: passed, fingerprint: 58ae4d57dc37, first: agreed, ids: [ 501, 502, 503 ] }
  EE-ELX-0504: { state: passed, fingerprint: 16a6d4927265, first: agreed, ids: [ 504, 505, 506 ] }
  EE-ELX-0507: { state: passed, fingerprint: 1cde85204b3c, first: agreed, ids: [ 507, 508, 509 ] }
  EE-ELX-0510: { state: passed, fingerprint: 25b4658b15df, first: agreed, ids: [ 510, 511, 512 ] }
  EE-ELX-0513: { state: passed, fingerprint: b49238987206, first: agreed, ids: [ 513 ] }
  EE-ELX-0514: { state: passed, fingerprint: e3902651bccf, first: agreed, ids: [ 514 ] }
  EE-ELX-0515: { state: passed, fingerprint: 674e24e0de19, first: agreed, ids: [ 515 ] }
  EE-ELX-0601: { state: passed, fingerprint: ca6795602a1a, first: agreed, ids: [ 601, 602, 603 ] }
  EE-ELX-0604: { state: passed, fingerprint: 8c521d605ab8, first: agreed, ids: [ 604, 605, 606 ] }
  EE-ELX-0607: { state: passed, fingerprint: 5a7a08bfc286, first: agreed, ids: [ 607 ] }
  EE-ELX-0608: { state: passed, fingerprint: c224fec83321, first: agreed, ids: [ 608 ], caught: "A note implies that class C always has one device, but push-pull class C stages exist." }
  EE-ELX-0609: { state: passed, fingerprint: 1857e92976f2, first: agreed, ids: [ 609 ] }
  EE-ELX-0610: { state: passed, fingerprint: 2a6524dcde26, first: agreed, ids: [ 610 ] }
  EE-ELX-0611: { state: passed, fingerprint: adf36d9fca0a, first: agreed, ids: [ 611 ] }
  EE-ELX-0701: { state: passed, fingerprint: 75b24d465745, first: agreed, ids: [ 701, 702, 703 ] }
  EE-ELX-0704: { state: passed, fingerprint: 914ab53dc42a, first: agreed, ids: [ 704, 705, 706 ] }
  EE-ELX-0707: { state: passed, fingerprint: 5ca7b115a322, first: agreed, ids: [ 707, 708, 709 ] }
  EE-ELX-0710: { state: passed, fingerprint: e9271faad19a, first: agreed, ids: [ 710, 711, 712 ] }
  EE-ELX-0713: { state: passed, fingerprint: 8c17b0e5b58b, first: agreed, ids: [ 713, 714, 715 ] }
  EE-ELX-0716: { state: passed, fingerprint: bd81232ad6e3, first: agreed, ids: [ 716, 717, 718 ] }
  EE-ELX-0719: { state: passed, fingerprint: f387fa1641b6, first: agreed, ids: [ 719 ] }
  EE-ELX-0720: { state: passed, fingerprint: c4beced9c2be, first: agreed, ids: [ 720 ] }
  EE-ELX-0721: { state: passed, fingerprint: fccb17f05dfc, first: agreed, ids: [ 721 ], caught: "A note caps op-amp offset at a few millivolts, which common FET-input types exceed." }
  EE-ELX-0801: { state: passed, fingerprint: 7ffee2d8fc2e, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ELX-0804: { state: passed, fingerprint: 59e522a97198, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ELX-0807: { state: passed, fingerprint: 93528d550dfe, first: agreed, ids: [ 807, 808, 809 ], caught: One case reads "a 82 kΩ". }
  EE-ELX-0810: { state: passed, fingerprint: 3f3c74f3522d, first: agreed, ids: [ 810 ] }
  EE-ELX-0811: { state: passed, fingerprint: f79403b7643f, first: agreed, ids: [ 811 ] }
  EE-ELX-0812: { state: passed, fingerprint: 24daff2bb4c6, first: agreed, ids: [ 812 ] }
  EE-ELX-0901: { state: passed, fingerprint: 437b008a3178, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ELX-0904: { state: passed, fingerprint: 2cee709377ba, first: agreed, ids: [ 904, 905, 906 ] }
  EE-ELX-0907: { state: passed, fingerprint: b9d9c253d42b, first: agreed, ids: [ 907, 908, 909 ] }
  EE-ELX-0910: { state: passed, fingerprint: a867899ccc07, first: agreed, ids: [ 910 ] }
  EE-ELX-0911: { state: passed, fingerprint: f1b794fdeef7, first: agreed, ids: [ 911 ] }
  EE-ELX-0912: { state: passed, fingerprint: 4c42e7b19ce7, first: agreed, ids: [ 912 ] }
  EE-ELX-0913: { state: passed, fingerprint: e451c39185c8, first: agreed, ids: [ 913 ] }
  EE-ELX-1001: { state: passed, fingerprint: 7090c850b2ba, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ELX-1004: { state: passed, fingerprint: 3e1b58f7a5eb, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-ELX-1007: { state: passed, fingerprint: 14a03022cc40, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-ELX-1010: { state: passed, fingerprint: 2c894578a8b7, first: agreed, ids: [ 1010 ] }
  EE-ELX-1011: { state: passed, fingerprint: 42ef52c55c78, first: agreed, ids: [ 1011 ] }
  EE-ELX-1012: { state: passed, fingerprint: f73868088bde, first: agreed, ids: [ 1012 ] }
  EE-ELX-1101: { state: passed, fingerprint: 16cfbf0c8e3c, first: agreed, ids: [ 1101, 1102, 1103 ], caught: One case reads "a 11 kHz". }
  EE-ELX-1104: { state: passed, fingerprint: 9398498ecb88, first: agreed, ids: [ 1104, 1105, 1106 ], caught: One case reads "a 11 kHz". }
  EE-ELX-1107: { state: passed, fingerprint: ba01e96c44c8, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ELX-1110: { state: passed, fingerprint: 8e8cd9692705, first: agreed, ids: [ 1110 ] }
  EE-ELX-1111: { state: passed, fingerprint: 2f968ca66558, first: agreed, ids: [ 1111 ] }
  EE-ELX-1112: { state: passed, fingerprint: 45995c356100, first: agreed, ids: [ 1112 ] }
  EE-ELX-1113: { state: passed, fingerprint: 1a572291025d, first: agreed, ids: [ 1113 ] }
  EE-ELX-1201: { state: passed, fingerprint: a2d12b472c9f, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ELX-1204: { state: passed, fingerprint: 4baae100e57b, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-ELX-1207: { state: passed, fingerprint: e85f5520e424, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-ELX-1210: { state: passed, fingerprint: ffe399059071, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-ELX-1213: { state: passed, fingerprint: 1a43b2d9741c, first: agreed, ids: [ 1213 ] }
  EE-ELX-1214: { state: passed, fingerprint: f3d5346708fc, first: agreed, ids: [ 1214 ] }
  EE-ELX-1215: { state: passed, fingerprint: 3a25b9c4142f, first: agreed, ids: [ 1215 ] }
  EE-ELX-1301: { state: passed, fingerprint: b784b13ac01a, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-ELX-1304: { state: passed, fingerprint: c036c6340d27, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-ELX-1307: { state: passed, fingerprint: d5e878f5b283, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-ELX-1310: { state: passed, fingerprint: 8a0cceeddfca, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-ELX-1313: { state: passed, fingerprint: ef5c424e2674, first: agreed, ids: [ 1313 ] }
  EE-ELX-1314: { state: passed, fingerprint: c8b32c8b3b5a, first: agreed, ids: [ 1314 ] }
  EE-ELX-1315: { state: passed, fingerprint: 32182d563c95, first: agreed, ids: [ 1315 ] }
  EE-ELX-1401: { state: passed, fingerprint: f9b3eecd7602, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-ELX-1404: { state: passed, fingerprint: 1ee267dc67e3, first: agreed, ids: [ 1404, 1405, 1406 ] }
  EE-ELX-1407: { state: passed, fingerprint: ab5cafef9186, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-ELX-1410: { state: passed, fingerprint: 1537f6d01e1c, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-ELX-1413: { state: passed, fingerprint: b936d322795b, first: agreed, ids: [ 1413 ] }
  EE-ELX-1414: { state: passed, fingerprint: 76ee14fc1b06, first: agreed, ids: [ 1414 ] }
  EE-ELX-1415: { state: passed, fingerprint: 0319b081c7b9, first: agreed, ids: [ 1415 ] }
  EE-ELX-1501: { state: passed, fingerprint: 214858a9dd8b, first: agreed, ids: [ 1501, 1502, 1503 ], caught: "One note describes loss over radiated power, but its number is 100% minus that ratio." }
  EE-ELX-1504: { state: passed, fingerprint: 6b1989104b43, first: agreed, ids: [ 1504, 1505, 1506 ] }
  EE-ELX-1507: { state: passed, fingerprint: 54c989650b8b, first: agreed, ids: [ 1507, 1508, 1509 ] }
  EE-ELX-1510: { state: passed, fingerprint: 2edf02b1a7f0, first: agreed, ids: [ 1510, 1511, 1512 ] }
  EE-ELX-1513: { state: passed, fingerprint: 98daea5183ec, first: agreed, ids: [ 1513 ] }
  EE-ELX-1514: { state: passed, fingerprint: fc6541f1f0cb, first: agreed, ids: [ 1514 ] }
  EE-ELX-1515: { state: passed, fingerprint: c2df765c47ff, first: agreed, ids: [ 1515 ] }
  EE-ELX-1516: { state: passed, fingerprint: 9bc9a4daff8f, first: agreed, ids: [ 1516 ] }
  EE-ELX-1517: { state: passed, fingerprint: 60ed7b17b567, first: agreed, ids: [ 1517, 1518, 1519 ] }
