# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-ECO-0101: { state: passed, fingerprint: 4aab24d3c2d7, first: agreed, ids: [ 101, 102, 103 ] }
  EE-ECO-0104: { state: passed, fingerprint: 7f04912f34a6, first: agreed, ids: [ 104, 105, 106 ] }
  EE-ECO-0107: { state: passed, fingerprint: 5ee0834e0d68, first: agreed, ids: [ 107, 108, 109 ] }
  EE-ECO-0110: { state: passed, fingerprint: e11fcd337e05, first: agreed, ids: [ 110, 111, 112 ] }
  EE-ECO-0113: { state: passed, fingerprint: b6f649acc948, first: agreed, ids: [ 113 ] }
  EE-ECO-0114: { state: passed, fingerprint: 999d906e3280, first: agreed, ids: [ 114 ] }
  EE-ECO-0115: { state: passed, fingerprint: 5278c7644fc2, first: agreed, ids: [ 115 ] }
  EE-ECO-0116: { state: passed, fingerprint: 8a06862ad235, first: agreed, ids: [ 116 ] }
  EE-ECO-0117: { state: passed, fingerprint: a3495fbdb458, first: agreed, ids: [ 117 ] }
  EE-ECO-0201: { state: passed, fingerprint: e5a962643686, first: agreed, ids: [ 201, 202, 203 ] }
  EE-ECO-0204: { state: passed, fingerprint: c38101ead7bb, first: agreed, ids: [ 204, 205, 206 ] }
  EE-ECO-0207: { state: passed, fingerprint: 8750ace5ec28, first: agreed, ids: [ 207, 208, 209 ], caught: "the key is the only choice above the discount rate, so it needs no working" }
  EE-ECO-0210: { state: passed, fingerprint: 26084268f908, first: agreed, ids: [ 210, 211, 212 ] }
  EE-ECO-0213: { state: passed, fingerprint: 8da2ca48620d, first: agreed, ids: [ 213, 214, 215 ], caught: the key is the only rate that looks like a quoted one }
  EE-ECO-0216: { state: passed, fingerprint: 81d30bb28fd1, first: agreed, ids: [ 216 ] }
  EE-ECO-0301: { state: passed, fingerprint: 72b91f1e1427, first: agreed, ids: [ 301, 302, 303 ] }
  EE-ECO-0304: { state: passed, fingerprint: 966e68a4fe77, first: agreed, ids: [ 304, 305, 306 ] }
  EE-ECO-0307: { state: passed, fingerprint: 0abf2e65e9c5, first: agreed, ids: [ 307, 308, 309 ] }
  EE-ECO-0310: { state: passed, fingerprint: 6a5c9ce1b12d, first: agreed, ids: [ 310, 311, 312 ] }
  EE-ECO-0313: { state: passed, fingerprint: 51c4b5bea760, first: agreed, ids: [ 313, 314, 315 ] }
  EE-ECO-0316: { state: passed, fingerprint: cf1e4be7e8f0, first: agreed, ids: [ 316, 317, 318 ] }
  EE-ECO-0319: { state: disputed, fingerprint: ab429b662833, first: agreed, ids: [], caught: "too trivial: the stem itself denies two choices and the third is a strawman" }
  EE-ECO-0320: { state: passed, fingerprint: 6e2fb47d5566, first: agreed, ids: [ 320 ] }
  EE-ECO-0401: { state: passed, fingerprint: 3b48e3578654, first: agreed, ids: [ 401, 402, 403 ], caught: "one choice is the key plus 100%, which points at the key" }
  EE-ECO-0404: { state: passed, fingerprint: 224a35406969, first: agreed, ids: [ 404, 405, 406 ], caught: "the key is the only choice below the given rate, so it needs no working" }
  EE-ECO-0407: { state: passed, fingerprint: 43e3fd5bb371, first: agreed, ids: [ 407, 408, 409 ] }
  EE-ECO-0410: { state: passed, fingerprint: 6466bfd8d34e, first: agreed, ids: [ 410, 411, 412 ] }
  EE-ECO-0413: { state: passed, fingerprint: d0cbfef09e2c, first: agreed, ids: [ 413, 414, 415 ] }
  EE-ECO-0416: { state: passed, fingerprint: 1ea0749c40c5, first: agreed, ids: [ 416 ] }
  EE-ECO-0417: { state: passed, fingerprint: 3f2a30a77072, first: agreed, ids: [ 417 ] }
  EE-ECO-0501: { state: passed, fingerprint: 6807ed778e10, first: agreed, ids: [ 501, 502, 503 ] }
  EE-ECO-0504: { state: passed, fingerprint: ea78f01c17f4, first: agreed, ids: [ 504, 505, 506 ] }
  EE-ECO-0507: { state: passed, fingerprint: 84813fc42715, first: agreed, ids: [ 507, 508, 509 ] }
  EE-ECO-0510: { state: passed, fingerprint: b2d2db605c56, first: agreed, ids: [ 510, 511, 512 ] }
  EE-ECO-0513: { state: passed, fingerprint: 097384ab9749, first: agreed, ids: [ 513, 514, 515 ] }
  EE-ECO-0516: { state: passed, fingerprint: fba76843a991, first: agreed, ids: [ 516, 517, 518 ] }
  EE-ECO-0519: { state: passed, fingerprint: 66bcf11cd12b, first: agreed, ids: [ 519, 520, 521 ] }
  EE-ECO-0522: { state: passed, fingerprint: 218a1a762580, first: agreed, ids: [ 522, 523, 524 ] }
  EE-ECO-0525: { state: passed, fingerprint: 70ed18ed2838, first: agreed, ids: [ 525 ] }
  EE-ECO-0526: { state: passed, fingerprint: 4ec2c0457b8a, first: agreed, ids: [ 526 ] }
  EE-ECO-0601: { state: passed, fingerprint: 00794fca525a, first: agreed, ids: [ 601, 602, 603 ] }
  EE-ECO-0604: { state: passed, fingerprint: c74361dffb73, first: agreed, ids: [ 604, 605, 606 ] }
  EE-ECO-0607: { state: passed, fingerprint: fddba4fc8f4d, first: agreed, ids: [ 607, 608, 609 ] }
  EE-ECO-0610: { state: passed, fingerprint: cb4ee8f6908f, first: agreed, ids: [ 610, 611, 612 ] }
  EE-ECO-0613: { state: passed, fingerprint: 83f778c1220b, first: agreed, ids: [ 613 ] }
  EE-ECO-0701: { state: passed, fingerprint: 0cf2a7940ec2, first: agreed, ids: [ 701, 702, 703 ] }
  EE-ECO-0704: { state: passed, fingerprint: b57816fbbf0f, first: agreed, ids: [ 704, 705, 706 ] }
  EE-ECO-0707: { state: passed, fingerprint: 5697d161bc85, first: agreed, ids: [ 707, 708, 709 ] }
  EE-ECO-0710: { state: passed, fingerprint: 0591cd388d3a, first: agreed, ids: [ 710, 711, 712 ] }
  EE-ECO-0713: { state: passed, fingerprint: 127c55a6f110, first: agreed, ids: [ 713, 714, 715 ] }
  EE-ECO-0716: { state: passed, fingerprint: 2a5bf62d6b7c, first: agreed, ids: [ 716, 717, 718 ] }
  EE-ECO-0719: { state: passed, fingerprint: d06616c00208, first: agreed, ids: [ 719, 720, 721 ] }
  EE-ECO-0722: { state: passed, fingerprint: b4871075d85d, first: agreed, ids: [ 722 ] }
  EE-ECO-0723: { state: passed, fingerprint: 1178b86ca40b, first: agreed, ids: [ 723 ] }
  EE-ECO-0724: { state: passed, fingerprint: dd97947d4a0d, first: agreed, ids: [ 724 ] }
  EE-ECO-0801: { state: passed, fingerprint: 214ba3a6367c, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ECO-0804: { state: passed, fingerprint: 56bcb64ddae0, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ECO-0807: { state: passed, fingerprint: 6e26f41d7010, first: agreed, ids: [ 807, 808, 809 ] }
  EE-ECO-0810: { state: passed, fingerprint: c0a8282978c9, first: agreed, ids: [ 810, 811, 812 ] }
  EE-ECO-0813: { state: passed, fingerprint: 8e642684f7da, first: agreed, ids: [ 813, 814, 815 ] }
  EE-ECO-0816: { state: passed, fingerprint: fa62c90e9a5f, first: agreed, ids: [ 816, 817, 818 ] }
  EE-ECO-0819: { state: passed, fingerprint: 89e517d3b627, first: agreed, ids: [ 819, 820, 821 ] }
  EE-ECO-0822: { state: passed, fingerprint: 12a37bb0ea2e, first: agreed, ids: [ 822, 823, 824 ] }
  EE-ECO-0825: { state: passed, fingerprint: 7aab04bddd04, first: agreed, ids: [ 825 ] }
  EE-ECO-0826: { state: passed, fingerprint: 521fe27ff3cf, first: agreed, ids: [ 826 ] }
  EE-ECO-0827: { state: passed, fingerprint: e205f40773a2, first: agreed, ids: [ 827 ] }
  EE-ECO-0828: { state: passed, fingerprint: 5bf20c3a7dee, first: agreed, ids: [ 828 ] }
  EE-ECO-0901: { state: passed, fingerprint: 401e0b6fb0e2, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ECO-0904: { state: passed, fingerprint: cdd73b3d4b4d, first: agreed, ids: [ 904, 905, 906 ] }
  EE-ECO-0907: { state: passed, fingerprint: 0d74d5237dcb, first: agreed, ids: [ 907, 908, 909 ] }
  EE-ECO-0910: { state: passed, fingerprint: ce505072f74f, first: agreed, ids: [ 910, 911, 912 ] }
  EE-ECO-0913: { state: passed, fingerprint: e1fc8f2f55e0, first: agreed, ids: [ 913, 914, 915 ] }
  EE-ECO-0916: { state: passed, fingerprint: a5e85e4244c3, first: agreed, ids: [ 916, 917, 918 ] }
  EE-ECO-0919: { state: passed, fingerprint: 29474f1dd9bb, first: agreed, ids: [ 919, 920, 921 ] }
  EE-ECO-0922: { state: passed, fingerprint: b2c23d22f607, first: agreed, ids: [ 922 ] }
  EE-ECO-0923: { state: passed, fingerprint: 5004af5d5929, first: agreed, ids: [ 923 ], caught: a higher load factor also favors Y if X has the lower core loss but the higher copper loss }
  EE-ECO-0924: { state: passed, fingerprint: 15214465fb6f, first: agreed, ids: [ 924 ] }
  EE-ECO-1001: { state: passed, fingerprint: 9b8b4474d807, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ECO-1004: { state: passed, fingerprint: 8dff3e7d7b1e, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-ECO-1007: { state: passed, fingerprint: 84f7435f3a30, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-ECO-1010: { state: passed, fingerprint: a30c8963f2c4, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-ECO-1013: { state: passed, fingerprint: 5599055aff9b, first: agreed, ids: [ 1013, 1014, 1015 ], caught: "local textbooks deduct salvage value in the payout period, so a second choice can be defended" }
  EE-ECO-1016: { state: passed, fingerprint: 3d42f026dc38, first: agreed, ids: [ 1016, 1017, 1018 ], caught: one choice lies beyond the last cash flow and repeats the decimals of the key }
  EE-ECO-1019: { state: passed, fingerprint: 947eecf1f3e6, first: agreed, ids: [ 1019, 1020, 1021 ] }
  EE-ECO-1022: { state: passed, fingerprint: dc9fbba3bdd3, first: agreed, ids: [ 1022, 1023, 1024 ] }
  EE-ECO-1025: { state: passed, fingerprint: 08d09af5b16f, first: agreed, ids: [ 1025 ] }
  EE-ECO-1026: { state: passed, fingerprint: 8fde6999a386, first: agreed, ids: [ 1026 ] }
  EE-ECO-1027: { state: passed, fingerprint: 4c0de6e346bc, first: agreed, ids: [ 1027 ], caught: "the note that discounted paybacks would tie is false at 20% or more, where the shorter project never pays back" }
  EE-ECO-1028: { state: passed, fingerprint: d519c02e8658, first: agreed, ids: [ 1028 ] }
  EE-ECO-1101: { state: passed, fingerprint: 83413d2fb8ff, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-ECO-1104: { state: passed, fingerprint: e641009b050c, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-ECO-1107: { state: passed, fingerprint: 598f0cc52cb7, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ECO-1110: { state: passed, fingerprint: 4a52314b56b5, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-ECO-1113: { state: passed, fingerprint: c88af5dab8a6, first: agreed, ids: [ 1113, 1114, 1115 ] }
  EE-ECO-1116: { state: passed, fingerprint: 27482b457d63, first: agreed, ids: [ 1116 ] }
  EE-ECO-1117: { state: passed, fingerprint: 485f2c6a86b1, first: agreed, ids: [ 1117 ] }
  EE-ECO-1118: { state: passed, fingerprint: 8d008976aadf, first: agreed, ids: [ 1118 ] }
  EE-ECO-1201: { state: passed, fingerprint: 07ad163f770b, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ECO-1204: { state: passed, fingerprint: ed3e75681cf5, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-ECO-1207: { state: passed, fingerprint: 47599ea66dee, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-ECO-1210: { state: passed, fingerprint: 9e297d260103, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-ECO-1213: { state: passed, fingerprint: 2d83c7a77bce, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-ECO-1216: { state: passed, fingerprint: a073203478eb, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-ECO-1219: { state: passed, fingerprint: 7179b28bd772, first: agreed, ids: [ 1219, 1220, 1221 ] }
  EE-ECO-1222: { state: passed, fingerprint: 5fc0cf0c83f6, first: agreed, ids: [ 1222 ] }
  EE-ECO-1223: { state: passed, fingerprint: 2106f7497f20, first: agreed, ids: [ 1223 ] }
  EE-ECO-1301: { state: passed, fingerprint: 34a6eb626142, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-ECO-1304: { state: passed, fingerprint: 4892f66be824, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-ECO-1307: { state: passed, fingerprint: 0e35cd0ed3dc, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-ECO-1310: { state: passed, fingerprint: ada5687574e4, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-ECO-1313: { state: passed, fingerprint: 92b9ed5f88ab, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-ECO-1316: { state: passed, fingerprint: 2c6e7272332c, first: agreed, ids: [ 1316, 1317, 1318 ] }
  EE-ECO-1319: { state: passed, fingerprint: 6a12699b0996, first: agreed, ids: [ 1319, 1320, 1321 ] }
  EE-ECO-1322: { state: passed, fingerprint: dcf46959cc7a, first: agreed, ids: [ 1322 ] }
  EE-ECO-1323: { state: passed, fingerprint: 64feadddea73, first: agreed, ids: [ 1323 ] }
  EE-ECO-1324: { state: passed, fingerprint: 868f143523f6, first: agreed, ids: [ 1324 ], caught: "the key is the only qualified choice, beside two strawmen" }
  EE-ECO-1325: { state: passed, fingerprint: 11d29c456079, first: agreed, ids: [ 1325 ], caught: 'garbled stem: "stockholders preferred as to assets paid"' }
  EE-ECO-1326: { state: passed, fingerprint: "0385230182e4", first: agreed, ids: [ 1326 ] }
