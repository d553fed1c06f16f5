# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-INS-0101: { state: passed, fingerprint: 3da5f5850c77, first: agreed, ids: [ 101, 102, 103 ] }
  EE-INS-0104: { state: disputed, fingerprint: 54ad7b7004c7, first: agreed, ids: [], caught: "padding: the same method as 107, adding absolute errors and dividing by the result" }
  EE-INS-0107: { state: passed, fingerprint: 4afef5cf2217, first: agreed, ids: [ 107, 108, 109 ] }
  EE-INS-0110: { state: passed, fingerprint: 7a8945541338, first: agreed, ids: [ 110, 111, 112 ] }
  EE-INS-0113: { state: passed, fingerprint: 031b4a516e92, first: agreed, ids: [ 113 ] }
  EE-INS-0114: { state: passed, fingerprint: 02551facc0a7, first: agreed, ids: [ 114 ], caught: the explanation said that random errors change sign at each reading }
  EE-INS-0115: { state: passed, fingerprint: 86882aff1d77, first: agreed, ids: [ 115 ] }
  EE-INS-0116: { state: passed, fingerprint: b001c58918d2, first: agreed, ids: [ 116 ] }
  EE-INS-0201: { state: passed, fingerprint: 7f7a58dd0f34, first: agreed, ids: [ 201, 202, 203 ] }
  EE-INS-0204: { state: passed, fingerprint: 4d1455e0cec3, first: agreed, ids: [ 204, 205, 206 ] }
  EE-INS-0207: { state: passed, fingerprint: a44b99c8dd9d, first: agreed, ids: [ 207, 208, 209 ] }
  EE-INS-0210: { state: passed, fingerprint: 33150b975c88, first: agreed, ids: [ 210, 211, 212 ] }
  EE-INS-0213: { state: passed, fingerprint: 26f05af073e8, first: agreed, ids: [ 213, 214, 215 ] }
  EE-INS-0216: { state: passed, fingerprint: 4a77068a1874, first: agreed, ids: [ 216, 217, 218 ] }
  EE-INS-0219: { state: passed, fingerprint: 318d8bf6b755, first: agreed, ids: [ 219, 220, 221 ] }
  EE-INS-0222: { state: passed, fingerprint: 3b38167e499c, first: agreed, ids: [ 222, 223, 224 ] }
  EE-INS-0225: { state: passed, fingerprint: 10346c0ad21a, first: agreed, ids: [ 225 ], caught: "an ammeter's shunt damps the coil, so many have no metal former; the premise suits a voltmeter" }
  EE-INS-0226: { state: passed, fingerprint: 67fbd57cacc0, first: agreed, ids: [ 226 ] }
  EE-INS-0227: { state: passed, fingerprint: 7728fe39de7d, first: agreed, ids: [ 227 ] }
  EE-INS-0301: { state: passed, fingerprint: 0822c8ae6579, first: agreed, ids: [ 301, 302, 303 ] }
  EE-INS-0304: { state: passed, fingerprint: ab7262308a9f, first: agreed, ids: [ 304, 305, 306 ] }
  EE-INS-0307: { state: passed, fingerprint: da6cec70da54, first: agreed, ids: [ 307, 308, 309 ] }
  EE-INS-0310: { state: passed, fingerprint: ea3605bc1bbf, first: agreed, ids: [ 310, 311, 312 ] }
  EE-INS-0313: { state: passed, fingerprint: d2cd829514fe, first: agreed, ids: [ 313 ] }
  EE-INS-0314: { state: passed, fingerprint: 77bb896a8faf, first: agreed, ids: [ 314 ] }
  EE-INS-0315: { state: passed, fingerprint: e5e454db1f42, first: agreed, ids: [ 315 ] }
  EE-INS-0316: { state: passed, fingerprint: 694020bde997, first: agreed, ids: [ 316 ] }
  EE-INS-0317: { state: passed, fingerprint: 16d2ad42a2fa, first: agreed, ids: [ 317 ] }
  EE-INS-0401: { state: passed, fingerprint: f8a4ad27386a, first: agreed, ids: [ 401, 402, 403 ] }
  EE-INS-0404: { state: passed, fingerprint: af8e786b959c, first: agreed, ids: [ 404, 405, 406 ] }
  EE-INS-0407: { state: passed, fingerprint: 35eabf0a7845, first: agreed, ids: [ 407, 408, 409 ] }
  EE-INS-0410: { state: passed, fingerprint: ed074645095a, first: agreed, ids: [ 410, 411, 412 ] }
  EE-INS-0413: { state: passed, fingerprint: bd2c83ef1d5e, first: agreed, ids: [ 413, 414, 415 ] }
  EE-INS-0416: { state: passed, fingerprint: 2f5045f423d9, first: agreed, ids: [ 416 ] }
  EE-INS-0417: { state: passed, fingerprint: ecd747408490, first: agreed, ids: [ 417 ] }
  EE-INS-0418: { state: passed, fingerprint: 0758985cb3d3, first: agreed, ids: [ 418 ] }
  EE-INS-0419: { state: passed, fingerprint: 12e79fad0590, first: agreed, ids: [ 419 ] }
  EE-INS-0501: { state: passed, fingerprint: ac3f6f84a7ea, first: agreed, ids: [ 501, 502, 503 ] }
  EE-INS-0504: { state: passed, fingerprint: 022eb2890c0b, first: agreed, ids: [ 504, 505, 506 ] }
  EE-INS-0507: { state: passed, fingerprint: 399cea026b85, first: agreed, ids: [ 507, 508, 509 ] }
  EE-INS-0510: { state: passed, fingerprint: 3eab65536659, first: agreed, ids: [ 510, 511, 512 ] }
  EE-INS-0513: { state: passed, fingerprint: ee62487bea95, first: agreed, ids: [ 513 ] }
  EE-INS-0514: { state: passed, fingerprint: 015145380d60, first: agreed, ids: [ 514 ] }
  EE-INS-0601: { state: passed, fingerprint: 138b4744df96, first: agreed, ids: [ 601, 602, 603 ] }
  EE-INS-0604: { state: passed, fingerprint: d7cf1d0d419b, first: agreed, ids: [ 604, 605, 606 ] }
  EE-INS-0607: { state: passed, fingerprint: 6b55d0fc3037, first: agreed, ids: [ 607, 608, 609 ] }
  EE-INS-0610: { state: passed, fingerprint: 42c93679f4a6, first: agreed, ids: [ 610, 611, 612 ], caught: "two cases had practically the same key, 0.163 and 0.164" }
  EE-INS-0613: { state: passed, fingerprint: a3c7afe98f65, first: agreed, ids: [ 613 ] }
  EE-INS-0614: { state: passed, fingerprint: 8afdd957c4bd, first: agreed, ids: [ 614 ] }
  EE-INS-0615: { state: passed, fingerprint: 4b391a191114, first: agreed, ids: [ 615 ] }
  EE-INS-0616: { state: passed, fingerprint: b003cbc0e7c7, first: agreed, ids: [ 616 ], caught: the key was the only period measurement among three gated counts }
  EE-INS-0701: { state: passed, fingerprint: 642e62d0fc92, first: agreed, ids: [ 701, 702, 703 ] }
  EE-INS-0704: { state: passed, fingerprint: 3aa63dfa9152, first: agreed, ids: [ 704, 705, 706 ] }
  EE-INS-0707: { state: passed, fingerprint: a96e3e1409a4, first: agreed, ids: [ 707, 708, 709 ], caught: "one mistake was invented, and used a 25 degree room that the stem never gave" }
  EE-INS-0710: { state: passed, fingerprint: "020e66812957", first: agreed, ids: [ 710, 711, 712 ] }
  EE-INS-0713: { state: passed, fingerprint: cede6916c95a, first: agreed, ids: [ 713, 714, 715 ] }
  EE-INS-0716: { state: passed, fingerprint: 52c25311f7dc, first: agreed, ids: [ 716 ] }
  EE-INS-0717: { state: passed, fingerprint: 8c514dfed853, first: agreed, ids: [ 717 ] }
  EE-INS-0718: { state: passed, fingerprint: 0047e269d857, first: agreed, ids: [ 718 ] }
  EE-INS-0719: { state: passed, fingerprint: 5af81d73938b, first: agreed, ids: [ 719 ] }
  EE-INS-0801: { state: passed, fingerprint: 5b799d2856a0, first: agreed, ids: [ 801, 802, 803 ] }
  EE-INS-0804: { state: passed, fingerprint: 1613f0a16c6f, first: agreed, ids: [ 804, 805, 806 ] }
  EE-INS-0807: { state: passed, fingerprint: 35f7a295e1d6, first: agreed, ids: [ 807, 808, 809 ] }
  EE-INS-0810: { state: disputed, fingerprint: b29045309dfb, first: agreed, ids: [], caught: "in the first case, adding the coefficients of the second equation still gives the size of the key, and a note calls −7 smaller than −9" }
  EE-INS-0813: { state: passed, fingerprint: 94efc618a250, first: agreed, ids: [ 813 ] }
  EE-INS-0814: { state: passed, fingerprint: de72d0955af2, first: agreed, ids: [ 814 ] }
  EE-INS-0815: { state: passed, fingerprint: f4e23aa0d18d, first: agreed, ids: [ 815 ] }
  EE-INS-0901: { state: passed, fingerprint: 0829ca511ae4, first: agreed, ids: [ 901, 902, 903 ] }
  EE-INS-0904: { state: passed, fingerprint: a6a0e7c9cfc8, first: agreed, ids: [ 904, 905, 906 ] }
  EE-INS-0907: { state: passed, fingerprint: efa0a35f7674, first: agreed, ids: [ 907, 908, 909 ] }
  EE-INS-0910: { state: passed, fingerprint: 185687a2d19b, first: agreed, ids: [ 910, 911, 912 ], caught: "in the first case, the time constant times H also gave the key" }
  EE-INS-0913: { state: passed, fingerprint: bf997018d4eb, first: agreed, ids: [ 913 ] }
  EE-INS-0914: { state: passed, fingerprint: a06436b54dbc, first: agreed, ids: [ 914 ] }
  EE-INS-0915: { state: passed, fingerprint: f9d79a0fd868, first: agreed, ids: [ 915 ] }
  EE-INS-1001: { state: passed, fingerprint: fd456d37fc44, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-INS-1004: { state: passed, fingerprint: a30de41545f7, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-INS-1007: { state: passed, fingerprint: 622ca4e85655, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-INS-1010: { state: passed, fingerprint: 6c1bea79880a, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-INS-1013: { state: passed, fingerprint: 440337c74da4, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-INS-1016: { state: passed, fingerprint: 6fba02350592, first: agreed, ids: [ 1016, 1017, 1018 ] }
  EE-INS-1019: { state: passed, fingerprint: a3f0432d99cc, first: agreed, ids: [ 1019 ] }
  EE-INS-1020: { state: passed, fingerprint: d9da482effdf, first: agreed, ids: [ 1020 ] }
  EE-INS-1021: { state: passed, fingerprint: fb484ae2d2ff, first: agreed, ids: [ 1021 ] }
  EE-INS-1022: { state: passed, fingerprint: c403700601f0, first: agreed, ids: [ 1022 ] }
  EE-INS-1101: { state: passed, fingerprint: 76b7c7bc8b57, first: agreed, ids: [ 1101, 1102, 1103, 1104 ] }
  EE-INS-1105: { state: passed, fingerprint: f17c5ed5a936, first: agreed, ids: [ 1105, 1106, 1107 ] }
  EE-INS-1108: { state: passed, fingerprint: dc7bf8651ea0, first: agreed, ids: [ 1108, 1109, 1110 ] }
  EE-INS-1111: { state: passed, fingerprint: 7653782dc00e, first: agreed, ids: [ 1111, 1112, 1113 ] }
  EE-INS-1114: { state: passed, fingerprint: c742192e31c8, first: agreed, ids: [ 1114 ], caught: "two notes told invented stories, and one was garbled" }
  EE-INS-1115: { state: passed, fingerprint: d441b66e2079, first: agreed, ids: [ 1115 ] }
  EE-INS-1116: { state: passed, fingerprint: 9788f0dbbaa2, first: agreed, ids: [ 1116 ] }
  EE-INS-1117: { state: passed, fingerprint: bf1f8eed991d, first: agreed, ids: [ 1117 ] }
  EE-INS-1118: { state: passed, fingerprint: 000da7101438, first: agreed, ids: [ 1118 ] }
  EE-INS-1201: { state: passed, fingerprint: d81af25b38e9, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-INS-1204: { state: passed, fingerprint: deaa7290b144, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-INS-1207: { state: passed, fingerprint: efb20dc5103e, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-INS-1210: { state: passed, fingerprint: d12d3ac8b414, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-INS-1213: { state: passed, fingerprint: b9d9d7183ffa, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-INS-1216: { state: passed, fingerprint: 618f539c532a, first: agreed, ids: [ 1216, 1217, 1218 ], caught: the peak is not just below the natural frequency for all damping under 0.707 }
  EE-INS-1219: { state: passed, fingerprint: "5e1840139499", first: agreed, ids: [ 1219 ] }
  EE-INS-1220: { state: passed, fingerprint: 93b0becfd92e, first: agreed, ids: [ 1220 ] }
  EE-INS-1301: { state: passed, fingerprint: c9ec28392a6a, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-INS-1304: { state: passed, fingerprint: a0542fe4370a, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-INS-1307: { state: passed, fingerprint: 84b78b89b115, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-INS-1310: { state: passed, fingerprint: 031e946f9809, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-INS-1313: { state: passed, fingerprint: d3e011f30b24, first: agreed, ids: [ 1313 ] }
  EE-INS-1314: { state: passed, fingerprint: e7421e3b4606, first: agreed, ids: [ 1314 ] }
  EE-INS-1315: { state: passed, fingerprint: 51c7308cd4cd, first: agreed, ids: [ 1315 ] }
  EE-INS-1316: { state: passed, fingerprint: cd7a1fb530d3, first: agreed, ids: [ 1316 ] }
  EE-INS-1317: { state: passed, fingerprint: c8f5620c2431, first: agreed, ids: [ 1317 ] }
  EE-INS-1401: { state: passed, fingerprint: bada9d336a28, first: agreed, ids: [ 1401 ] }
  EE-INS-1402: { state: passed, fingerprint: 8a42a9aa79ac, first: agreed, ids: [ 1402 ] }
  EE-INS-1403: { state: passed, fingerprint: 27fc3fbdd54e, first: agreed, ids: [ 1403 ] }
  EE-INS-1404: { state: passed, fingerprint: 01524288f394, first: agreed, ids: [ 1404 ] }
  EE-INS-1405: { state: passed, fingerprint: 1a3e6b1aa18f, first: agreed, ids: [ 1405 ] }
  EE-INS-1406: { state: passed, fingerprint: abef37ac1033, first: agreed, ids: [ 1406 ] }
  EE-INS-1407: { state: passed, fingerprint: f63123eefa21, first: agreed, ids: [ 1407 ] }
  EE-INS-1408: { state: passed, fingerprint: d209e6c5a89c, first: agreed, ids: [ 1408 ] }
  EE-INS-1409: { state: passed, fingerprint: ab931e40a573, first: agreed, ids: [ 1409 ] }
  EE-INS-1501: { state: passed, fingerprint: 2be7399ad1ce, first: agreed, ids: [ 1501, 1502, 1503 ] }
  EE-INS-1504: { state: passed, fingerprint: c08007990d20, first: agreed, ids: [ 1504 ] }
  EE-INS-1505: { state: passed, fingerprint: 99c781d93b3d, first: agreed, ids: [ 1505 ] }
  EE-INS-1506: { state: passed, fingerprint: dc808185242a, first: agreed, ids: [ 1506 ] }
  EE-INS-1507: { state: passed, fingerprint: a0edbe074f15, first: agreed, ids: [ 1507 ] }
  EE-INS-1508: { state: passed, fingerprint: 5d95f3a19338, first: agreed, ids: [ 1508 ] }
  EE-INS-1509: { state: disputed, fingerprint: 3c416d9e9241, first: agreed, ids: [], caught: "the key was the only unconditional choice, among three strawmen" }
  EE-INS-1510: { state: disputed, fingerprint: fa69ffd46cc1, first: agreed, ids: [], caught: 'a note says that the reference list "weighs nothing", which reads as if the list did not matter' }
  EE-INS-1511: { state: passed, fingerprint: ee1115893bb5, first: agreed, ids: [ 1511 ] }
