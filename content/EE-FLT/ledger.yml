# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-FLT-0101: { state: passed, fingerprint: fe3bac3dcd11, first: agreed, ids: [ 101, 102, 103 ] }
  EE-FLT-0104: { state: passed, fingerprint: e1f5dd7f9243, first: agreed, ids: [ 104, 105, 106 ] }
  EE-FLT-0107: { state: passed, fingerprint: 633b276a2214, first: agreed, ids: [ 107, 108, 109 ] }
  EE-FLT-0110: { state: passed, fingerprint: 7dd7693b2bd1, first: agreed, ids: [ 110, 111, 112 ] }
  EE-FLT-0113: { state: passed, fingerprint: 20e2e8f7e79b, first: agreed, ids: [ 113, 114, 115 ] }
  EE-FLT-0116: { state: passed, fingerprint: 2f9c4e0e265d, first: agreed, ids: [ 116 ] }
  EE-FLT-0117: { state: passed, fingerprint: 53a3d0b2c80c, first: agreed, ids: [ 117 ] }
  EE-FLT-0118: { state: passed, fingerprint: a0ae7a7bf590, first: agreed, ids: [ 118 ] }
  EE-FLT-0119: { state: passed, fingerprint: 0635a2e1b9ac, first: agreed, ids: [ 119 ] }
  EE-FLT-0201: { state: passed, fingerprint: 1d62833de652, first: agreed, ids: [ 201, 202, 203 ] }
  EE-FLT-0204: { state: passed, fingerprint: a506fa867c72, first: agreed, ids: [ 204, 205, 206 ] }
  EE-FLT-0207: { state: passed, fingerprint: aa398852490e, first: agreed, ids: [ 207, 208, 209 ] }
  EE-FLT-0210: { state: passed, fingerprint: e2ae9c8662b9, first: agreed, ids: [ 210, 211, 212 ] }
  EE-FLT-0213: { state: passed, fingerprint: 6ef580b6aa3c, first: agreed, ids: [ 213 ] }
  EE-FLT-0214: { state: passed, fingerprint: 0fd5be277556, first: agreed, ids: [ 214 ] }
  EE-FLT-0215: { state: passed, fingerprint: fe9b7e33459b, first: agreed, ids: [ 215 ] }
  EE-FLT-0216: { state: passed, fingerprint: 4ff7bf3a0fa9, first: agreed, ids: [ 216 ] }
  EE-FLT-0301: { state: passed, fingerprint: f89133cf63fe, first: agreed, ids: [ 301, 302, 303, 304 ] }
  EE-FLT-0305: { state: passed, fingerprint: 62970e84c072, first: agreed, ids: [ 305, 306, 307 ] }
  EE-FLT-0308: { state: passed, fingerprint: 486af90958de, first: agreed, ids: [ 308, 309, 310 ] }
  EE-FLT-0311: { state: passed, fingerprint: 5237e2e399d7, first: agreed, ids: [ 311, 312, 313 ] }
  EE-FLT-0314: { state: passed, fingerprint: 80e74b3c1e31, first: agreed, ids: [ 314, 315, 316 ] }
  EE-FLT-0317: { state: passed, fingerprint: a13612c1d6f9, first: agreed, ids: [ 317, 318, 319 ] }
  EE-FLT-0320: { state: passed, fingerprint: bd26993c12f1, first: agreed, ids: [ 320, 321, 322 ] }
  EE-FLT-0323: { state: passed, fingerprint: 9ba3afddf3ae, first: agreed, ids: [ 323 ] }
  EE-FLT-0324: { state: passed, fingerprint: a138de45edc9, first: agreed, ids: [ 324 ] }
  EE-FLT-0325: { state: passed, fingerprint: a4cd9f317f2d, first: agreed, ids: [ 325 ] }
  EE-FLT-0401: { state: passed, fingerprint: dc7598bbc1ba, first: agreed, ids: [ 401, 402, 403, 404 ] }
  EE-FLT-0405: { state: passed, fingerprint: "36637e079435", first: agreed, ids: [ 405, 406, 407 ] }
  EE-FLT-0408: { state: passed, fingerprint: 2e5ebd365c66, first: agreed, ids: [ 408, 409, 410 ] }
  EE-FLT-0411: { state: passed, fingerprint: 681f3f5c6e5a, first: agreed, ids: [ 411, 412, 413 ] }
  EE-FLT-0414: { state: passed, fingerprint: 0a4e5b483b13, first: agreed, ids: [ 414, 415, 416 ] }
  EE-FLT-0417: { state: passed, fingerprint: a718aef6bc4b, first: agreed, ids: [ 417, 418, 419 ] }
  EE-FLT-0420: { state: passed, fingerprint: 1b62d4a7e0ff, first: agreed, ids: [ 420, 421, 422 ] }
  EE-FLT-0423: { state: passed, fingerprint: e5cd002bcfac, first: agreed, ids: [ 423 ] }
  EE-FLT-0424: { state: passed, fingerprint: e8adcb7d4f3e, first: agreed, ids: [ 424 ] }
  EE-FLT-0501: { state: passed, fingerprint: 7cdca16e66cc, first: agreed, ids: [ 501, 502, 503 ] }
  EE-FLT-0504: { state: passed, fingerprint: 809b41ba2278, first: agreed, ids: [ 504, 505, 506 ] }
  EE-FLT-0507: { state: passed, fingerprint: a6008c79c2b5, first: agreed, ids: [ 507, 508, 509 ] }
  EE-FLT-0510: { state: passed, fingerprint: 577af1e9fd88, first: agreed, ids: [ 510, 511, 512 ] }
  EE-FLT-0513: { state: passed, fingerprint: 91d045d32278, first: agreed, ids: [ 513 ] }
  EE-FLT-0514: { state: passed, fingerprint: 2ad5b3fbc80d, first: agreed, ids: [ 514 ], caught: "The stem gives no fault location; beyond a delta-wye transformer both currents are unchanged, a second defensible choice." }
  EE-FLT-0515: { state: passed, fingerprint: 22c7119ad921, first: agreed, ids: [ 515 ] }
  EE-FLT-0516: { state: passed, fingerprint: 32dc7aa348bc, first: agreed, ids: [ 516 ] }
  EE-FLT-0601: { state: passed, fingerprint: c7199f42f072, first: agreed, ids: [ 601, 602, 603 ] }
  EE-FLT-0604: { state: passed, fingerprint: 0de46256f05c, first: agreed, ids: [ 604, 605, 606 ] }
  EE-FLT-0607: { state: passed, fingerprint: 6c9dc43451b6, first: agreed, ids: [ 607, 608, 609 ] }
  EE-FLT-0610: { state: passed, fingerprint: 894090356ff5, first: agreed, ids: [ 610, 611, 612 ] }
  EE-FLT-0613: { state: passed, fingerprint: 0f91223ef83b, first: agreed, ids: [ 613, 614, 615 ] }
  EE-FLT-0616: { state: passed, fingerprint: 4ca12671aa58, first: agreed, ids: [ 616 ] }
  EE-FLT-0617: { state: passed, fingerprint: 3cea188c0a7f, first: agreed, ids: [ 617 ] }
  EE-FLT-0618: { state: passed, fingerprint: 5265da68ab34, first: agreed, ids: [ 618 ] }
  EE-FLT-0619: { state: passed, fingerprint: ea1df9d3a83b, first: agreed, ids: [ 619 ] }
  EE-FLT-0620: { state: passed, fingerprint: bb57b21c412f, first: agreed, ids: [ 620 ] }
  EE-FLT-0701: { state: passed, fingerprint: 5b022e9d8b93, first: agreed, ids: [ 701, 702, 703 ], caught: 'Garbled article in one case: "A 800:5".' }
  EE-FLT-0704: { state: passed, fingerprint: edb22ee8427f, first: agreed, ids: [ 704, 705, 706 ] }
  EE-FLT-0707: { state: passed, fingerprint: e0ab66e521d1, first: agreed, ids: [ 707, 708, 709 ] }
  EE-FLT-0710: { state: passed, fingerprint: 8285aa3a72ea, first: agreed, ids: [ 710, 711, 712 ] }
  EE-FLT-0713: { state: passed, fingerprint: a59a43e80b1d, first: agreed, ids: [ 713 ] }
  EE-FLT-0714: { state: passed, fingerprint: 722542b3f6f4, first: agreed, ids: [ 714 ] }
  EE-FLT-0715: { state: passed, fingerprint: ab6987d5224b, first: agreed, ids: [ 715 ] }
  EE-FLT-0716: { state: passed, fingerprint: 95db9fb2824c, first: agreed, ids: [ 716 ] }
  EE-FLT-0717: { state: passed, fingerprint: 777572050a33, first: agreed, ids: [ 717 ] }
  EE-FLT-0718: { state: passed, fingerprint: c531a778dffe, first: agreed, ids: [ 718 ] }
  EE-FLT-0801: { state: passed, fingerprint: b953e0fbc81a, first: agreed, ids: [ 801, 802, 803, 804 ], caught: 'Garbled article in one case: "a 800:5".' }
  EE-FLT-0805: { state: passed, fingerprint: bb1dfcee4f16, first: agreed, ids: [ 805, 806, 807 ], caught: "In one case the key, 0.350, equals the 0.35 s margin given in the stem." }
  EE-FLT-0808: { state: passed, fingerprint: 12b32f532c6e, first: agreed, ids: [ 808, 809, 810 ] }
  EE-FLT-0811: { state: passed, fingerprint: bf091515f051, first: agreed, ids: [ 811, 812, 813 ] }
  EE-FLT-0814: { state: passed, fingerprint: c3162594e074, first: agreed, ids: [ 814, 815, 816 ] }
  EE-FLT-0817: { state: passed, fingerprint: af5621feda56, first: agreed, ids: [ 817 ] }
  EE-FLT-0818: { state: passed, fingerprint: 2d3b3519b90f, first: agreed, ids: [ 818 ] }
  EE-FLT-0819: { state: passed, fingerprint: 6af32b792b00, first: agreed, ids: [ 819 ] }
  EE-FLT-0820: { state: passed, fingerprint: 0cdab95e49e2, first: agreed, ids: [ 820 ] }
  EE-FLT-0821: { state: passed, fingerprint: 6d9691b202ae, first: agreed, ids: [ 821 ] }
  EE-FLT-0901: { state: passed, fingerprint: bdc8d9aba2d0, first: agreed, ids: [ 901, 902, 903 ] }
  EE-FLT-0904: { state: passed, fingerprint: c2f3dcc5ee07, first: agreed, ids: [ 904, 905, 906 ] }
  EE-FLT-0907: { state: passed, fingerprint: f70baa658b75, first: agreed, ids: [ 907, 908, 909 ] }
  EE-FLT-0910: { state: passed, fingerprint: 23fb651b3720, first: agreed, ids: [ 910, 911, 912 ] }
  EE-FLT-0913: { state: passed, fingerprint: 4190cd083334, first: agreed, ids: [ 913 ] }
  EE-FLT-0914: { state: passed, fingerprint: 08a257fb1d01, first: agreed, ids: [ 914 ] }
  EE-FLT-0915: { state: passed, fingerprint: 6f15db0e0da2, first: agreed, ids: [ 915 ] }
  EE-FLT-0916: { state: passed, fingerprint: a94960662282, first: agreed, ids: [ 916 ] }
  EE-FLT-1001: { state: passed, fingerprint: b81113d3fff7, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-FLT-1004: { state: passed, fingerprint: 687fef9bbba1, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-FLT-1007: { state: passed, fingerprint: 83a53a1c5290, first: agreed, ids: [ 1007, 1008, 1009 ], caught: 'Garbled article in two cases: "a 18,000 V" and "a 11,000 V".' }
  EE-FLT-1010: { state: passed, fingerprint: 253c4ca8d671, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-FLT-1013: { state: passed, fingerprint: abbcf097c5ad, first: agreed, ids: [ 1013 ], caught: "Stated too broadly: a salient-pole machine keeps reluctance torque without a field and can stay in step at light load." }
  EE-FLT-1014: { state: passed, fingerprint: b5a64b865808, first: agreed, ids: [ 1014 ] }
  EE-FLT-1015: { state: passed, fingerprint: 75e28ece7635, first: agreed, ids: [ 1015 ] }
  EE-FLT-1016: { state: passed, fingerprint: 812b07bc2029, first: agreed, ids: [ 1016 ] }
  EE-FLT-1101: { state: passed, fingerprint: 77ec9d0882b0, first: agreed, ids: [ 1101, 1102, 1103 ], caught: 'Garbled article in one case: "A 85 km".' }
  EE-FLT-1104: { state: passed, fingerprint: db4343d7213b, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-FLT-1107: { state: passed, fingerprint: 95d5963c4f22, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-FLT-1110: { state: passed, fingerprint: 18e69d0ee6b4, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-FLT-1113: { state: passed, fingerprint: 6e74c4d16cfd, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-FLT-1116: { state: passed, fingerprint: 0cc5b8e72a85, first: agreed, ids: [ 1116 ] }
  EE-FLT-1117: { state: passed, fingerprint: 4c48a90c7449, first: agreed, ids: [ 1117 ] }
  EE-FLT-1118: { state: passed, fingerprint: f226cf6cda94, first: agreed, ids: [ 1118 ] }
  EE-FLT-1119: { state: passed, fingerprint: a0ac62919bc8, first: agreed, ids: [ 1119 ] }
  EE-FLT-1120: { state: passed, fingerprint: 3a7b9de3dd8a, first: agreed, ids: [ 1120 ] }
  EE-FLT-1201: { state: passed, fingerprint: 9370fcbaf615, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-FLT-1204: { state: passed, fingerprint: 210275df981e, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-FLT-1207: { state: passed, fingerprint: 87d9461b688d, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-FLT-1210: { state: passed, fingerprint: cb4a67f1826d, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-FLT-1213: { state: passed, fingerprint: 996b6bddb17c, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-FLT-1216: { state: passed, fingerprint: 40b0f6d0dcc5, first: agreed, ids: [ 1216, 1217, 1218 ], caught: "The stem never says that the conductor voltage is its 60 Hz voltage, so it reads as the total after coupling." }
  EE-FLT-1219: { state: passed, fingerprint: 92dd889b7e84, first: agreed, ids: [ 1219 ] }
  EE-FLT-1220: { state: passed, fingerprint: 10b90a7649a9, first: agreed, ids: [ 1220 ] }
  EE-FLT-1221: { state: passed, fingerprint: 32fbe7ebc89a, first: agreed, ids: [ 1221 ] }
  EE-FLT-1222: { state: passed, fingerprint: 7fe6a9e23a90, first: agreed, ids: [ 1222 ] }
  EE-FLT-1223: { state: passed, fingerprint: 1d156e511a77, first: agreed, ids: [ 1223 ] }
  EE-FLT-1301: { state: passed, fingerprint: b8a5f80d8c55, first: agreed, ids: [ 1301, 1302, 1303 ], caught: 'Garbled article in one case: "A 8-pole".' }
  EE-FLT-1304: { state: passed, fingerprint: 1b04c38ac296, first: agreed, ids: [ 1304, 1305, 1306 ], caught: 'Garbled article in one case: "A 80 MVA".' }
  EE-FLT-1307: { state: passed, fingerprint: 57475451d92c, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-FLT-1310: { state: passed, fingerprint: d404b549161c, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-FLT-1313: { state: passed, fingerprint: 2829afdb0d0f, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-FLT-1316: { state: passed, fingerprint: d7239c39bddb, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-FLT-1319: { state: passed, fingerprint: dfd5b28801b2, first: agreed, ids: [ 1319 ] }
  EE-FLT-1320: { state: passed, fingerprint: 735289d40d46, first: agreed, ids: [ 1320 ] }
  EE-FLT-1321: { state: passed, fingerprint: 9e4d0b91c2ad, first: agreed, ids: [ 1321 ] }
  EE-FLT-1401: { state: passed, fingerprint: 7f8a15f30e6a, first: agreed, ids: [ 1401, 1402, 1403, 1404 ] }
  EE-FLT-1405: { state: passed, fingerprint: eb31848dcd66, first: agreed, ids: [ 1405, 1406, 1407 ] }
  EE-FLT-1408: { state: passed, fingerprint: ba3776bd8309, first: agreed, ids: [ 1408, 1409, 1410 ], caught: "In one case the single-curve formula on the postfault peak alone also gives the key, 68.6°." }
  EE-FLT-1411: { state: passed, fingerprint: 029c5f1286f1, first: agreed, ids: [ 1411, 1412, 1413 ], caught: "In one case the key, 1.03 pu, equals the bus voltage given in the stem." }
  EE-FLT-1414: { state: passed, fingerprint: 632feaa11e41, first: agreed, ids: [ 1414, 1415, 1416 ] }
  EE-FLT-1417: { state: passed, fingerprint: 427fa3105252, first: agreed, ids: [ 1417 ] }
  EE-FLT-1418: { state: passed, fingerprint: 04ee20ccc5bf, first: agreed, ids: [ 1418 ] }
  EE-FLT-1419: { state: passed, fingerprint: 27cb8850f891, first: agreed, ids: [ 1419 ] }
