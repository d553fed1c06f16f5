# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: [ 917, 1213, 1214, 1215, 1307 ]
problems:
  ME-ACC-0101: { state: passed, fingerprint: a7099b02401b, first: agreed, ids: [ 101, 102, 103 ] }
  ME-ACC-0104: { state: passed, fingerprint: 859029067a03, first: agreed, ids: [ 104, 105, 106 ] }
  ME-ACC-0107: { state: passed, fingerprint: a3610aeb6cf4, first: agreed, ids: [ 107, 108, 109 ] }
  ME-ACC-0110: { state: passed, fingerprint: 2a8658d36e31, first: agreed, ids: [ 110 ] }
  ME-ACC-0111: { state: passed, fingerprint: e4e29411ecf2, first: agreed, ids: [ 111 ] }
  ME-ACC-0112: { state: passed, fingerprint: ebd2feab468e, first: agreed, ids: [ 112 ] }
  ME-ACC-0113: { state: passed, fingerprint: 057f65f10ff8, first: agreed, ids: [ 113 ] }
  ME-ACC-0114: { state: passed, fingerprint: 772dea64ba09, first: agreed, ids: [ 114 ] }
  ME-ACC-0201: { state: passed, fingerprint: eadf36d34600, first: agreed, ids: [ 201, 202, 203 ] }
  ME-ACC-0204: { state: passed, fingerprint: e5f8232e3f3b, first: agreed, ids: [ 204, 205, 206 ] }
  ME-ACC-0207: { state: passed, fingerprint: 57c6f4c83b32, first: agreed, ids: [ 207, 208, 209 ] }
  ME-ACC-0210: { state: passed, fingerprint: 6e1b1abedfb6, first: agreed, ids: [ 210, 211, 212 ] }
  ME-ACC-0213: { state: passed, fingerprint: 3e30a3251dfe, first: agreed, ids: [ 213, 214, 215 ] }
  ME-ACC-0216: { state: passed, fingerprint: eb789faba468, first: agreed, ids: [ 216 ] }
  ME-ACC-0217: { state: passed, fingerprint: 59aae8ceefdf, first: agreed, ids: [ 217 ] }
  ME-ACC-0301: { state: passed, fingerprint: e3aa508b174d, first: agreed, ids: [ 301, 302, 303 ] }
  ME-ACC-0304: { state: passed, fingerprint: 49e2fe99313d, first: agreed, ids: [ 304, 305, 306 ] }
  ME-ACC-0307: { state: passed, fingerprint: fec28c24ff92, first: agreed, ids: [ 307, 308, 309 ] }
  ME-ACC-0310: { state: passed, fingerprint: 0c13ef701722, first: agreed, ids: [ 310, 311, 312 ] }
  ME-ACC-0313: { state: passed, fingerprint: 79c81968a44f, first: agreed, ids: [ 313 ] }
  ME-ACC-0314: { state: passed, fingerprint: c7947c013df7, first: agreed, ids: [ 314 ] }
  ME-ACC-0315: { state: disputed, fingerprint: 835193b9f7bb, first: agreed, ids: [], caught: "Padding: a lamp behind a coil at a higher frequency is already asked in 410." }
  ME-ACC-0316: { state: passed, fingerprint: a59d16ddf5fa, first: agreed, ids: [ 316 ] }
  ME-ACC-0401: { state: passed, fingerprint: 123e63f93c9e, first: agreed, ids: [ 401, 402, 403 ] }
  ME-ACC-0404: { state: passed, fingerprint: 7828858782ba, first: agreed, ids: [ 404, 405, 406 ] }
  ME-ACC-0407: { state: passed, fingerprint: 33387cdd1109, first: agreed, ids: [ 407, 408, 409 ] }
  ME-ACC-0410: { state: passed, fingerprint: 53336087e87a, first: agreed, ids: [ 410 ] }
  ME-ACC-0411: { state: passed, fingerprint: 4bb7449bf170, first: agreed, ids: [ 411 ], caught: The note "Reactance falls with size for a coil" reads as the reverse of the truth. }
  ME-ACC-0412: { state: passed, fingerprint: 7cc05ab27398, first: agreed, ids: [ 412 ] }
  ME-ACC-0413: { state: passed, fingerprint: 662688b05a25, first: agreed, ids: [ 413 ], caught: '"The longer the cable, the lower its reactance" is true only of the capacitance between the wires.' }
  ME-ACC-0501: { state: passed, fingerprint: 9dfa65aedce7, first: agreed, ids: [ 501, 502, 503 ] }
  ME-ACC-0504: { state: passed, fingerprint: c83a55df8ccb, first: agreed, ids: [ 504, 505, 506 ] }
  ME-ACC-0507: { state: passed, fingerprint: eef854b0ec1c, first: agreed, ids: [ 507, 508, 509 ] }
  ME-ACC-0510: { state: passed, fingerprint: 02afc6ffe97c, first: agreed, ids: [ 510, 511, 512 ] }
  ME-ACC-0513: { state: passed, fingerprint: c931e6f6fe5e, first: agreed, ids: [ 513, 514, 515 ] }
  ME-ACC-0516: { state: passed, fingerprint: 92a31dc5be06, first: agreed, ids: [ 516, 517, 518 ], caught: '"What resistance is needed?" can mean the total resistance, which is a wrong choice.' }
  ME-ACC-0519: { state: passed, fingerprint: edc2dd071a63, first: agreed, ids: [ 519, 520, 521 ] }
  ME-ACC-0522: { state: passed, fingerprint: 3e922e95b0c1, first: agreed, ids: [ 522 ] }
  ME-ACC-0523: { state: passed, fingerprint: 0e63e8f5a468, first: agreed, ids: [ 523 ] }
  ME-ACC-0524: { state: passed, fingerprint: a324f322104f, first: agreed, ids: [ 524 ] }
  ME-ACC-0525: { state: passed, fingerprint: 6c5296e7b3ee, first: agreed, ids: [ 525 ] }
  ME-ACC-0601: { state: passed, fingerprint: b43c00fa0f28, first: agreed, ids: [ 601, 602, 603 ] }
  ME-ACC-0604: { state: passed, fingerprint: cb21234e4f32, first: agreed, ids: [ 604, 605, 606 ] }
  ME-ACC-0607: { state: passed, fingerprint: f0b7fac07c37, first: agreed, ids: [ 607, 608, 609 ] }
  ME-ACC-0610: { state: passed, fingerprint: e8ceaf55a3a2, first: agreed, ids: [ 610, 611, 612 ] }
  ME-ACC-0613: { state: passed, fingerprint: 2898f8dcf792, first: agreed, ids: [ 613 ] }
  ME-ACC-0614: { state: passed, fingerprint: d17fb48bf75f, first: agreed, ids: [ 614 ] }
  ME-ACC-0615: { state: passed, fingerprint: 9454d6542b01, first: agreed, ids: [ 615 ], caught: "Second defensible choice: equal impedances, taken with their angles, also give currents that add directly." }
  ME-ACC-0701: { state: passed, fingerprint: 9bf1674b4725, first: agreed, ids: [ 701, 702, 703 ] }
  ME-ACC-0704: { state: passed, fingerprint: 79668692c562, first: agreed, ids: [ 704, 705, 706 ] }
  ME-ACC-0707: { state: passed, fingerprint: 21e7170f72b1, first: agreed, ids: [ 707, 708, 709 ] }
  ME-ACC-0710: { state: passed, fingerprint: 98b4ae7fb2f4, first: agreed, ids: [ 710 ] }
  ME-ACC-0711: { state: passed, fingerprint: 9b7ea1c6c3b2, first: agreed, ids: [ 711 ] }
  ME-ACC-0712: { state: passed, fingerprint: 045a5db16c17, first: agreed, ids: [ 712 ] }
  ME-ACC-0713: { state: passed, fingerprint: e255cfccb090, first: agreed, ids: [ 713 ] }
  ME-ACC-0801: { state: passed, fingerprint: 0b1daa239a88, first: agreed, ids: [ 801, 802, 803 ] }
  ME-ACC-0804: { state: passed, fingerprint: d75aada9e34b, first: agreed, ids: [ 804, 805, 806 ] }
  ME-ACC-0807: { state: passed, fingerprint: f3e998d8765f, first: agreed, ids: [ 807, 808, 809 ] }
  ME-ACC-0810: { state: passed, fingerprint: 5cef11ac1bd5, first: agreed, ids: [ 810, 811, 812 ] }
  ME-ACC-0813: { state: passed, fingerprint: 326bd997d0e0, first: agreed, ids: [ 813, 814, 815 ] }
  ME-ACC-0816: { state: passed, fingerprint: 1c437050d43a, first: agreed, ids: [ 816, 817, 818 ] }
  ME-ACC-0819: { state: passed, fingerprint: 978f77a62bd6, first: agreed, ids: [ 819 ] }
  ME-ACC-0820: { state: passed, fingerprint: 0032e0bd130c, first: agreed, ids: [ 820 ] }
  ME-ACC-0821: { state: passed, fingerprint: 270339ef688f, first: agreed, ids: [ 821 ], caught: '"Passes the rating" means exceeds here, but reads as meets, which reverses the stem and the notes.' }
  ME-ACC-0822: { state: passed, fingerprint: e90bcd1e8ca9, first: agreed, ids: [ 822 ] }
  ME-ACC-0823: { state: passed, fingerprint: c164396875a3, first: agreed, ids: [ 823 ] }
  ME-ACC-0901: { state: passed, fingerprint: e5ae3a22345d, first: agreed, ids: [ 901, 902, 903 ] }
  ME-ACC-0904: { state: passed, fingerprint: 22d08bb3a65a, first: agreed, ids: [ 904, 905, 906 ] }
  ME-ACC-0907: { state: passed, fingerprint: 2aaba6d148cb, first: agreed, ids: [ 907, 908, 909 ] }
  ME-ACC-0910: { state: passed, fingerprint: afe48866dd8d, first: agreed, ids: [ 910, 911, 912 ] }
  ME-ACC-0913: { state: passed, fingerprint: baa59e495741, first: agreed, ids: [ 913, 914, 915 ] }
  ME-ACC-0916: { state: passed, fingerprint: 6c119feba80d, first: agreed, ids: [ 916 ], caught: The figure draws switch S open while the stem says it is closed. }
  ME-ACC-0917: { state: passed, fingerprint: b12ba64b3295, first: agreed, ids: [ 917 ] }
  ME-ACC-0918: { state: passed, fingerprint: ec201848b6ca, first: agreed, ids: [ 918 ] }
  ME-ACC-0919: { state: passed, fingerprint: a4981eb1b0c3, first: agreed, ids: [ 919 ] }
  ME-ACC-0920: { state: passed, fingerprint: 5e577778b6c4, first: agreed, ids: [ 920 ], caught: "The key is the only choice without a percentage, and nobody expects a saver to raise the cost by 25%." }
  ME-ACC-0921: { state: passed, fingerprint: ebd76c6b2174, first: agreed, ids: [ 921 ] }
  ME-ACC-1001: { state: passed, fingerprint: 5cb6c570d9ee, first: agreed, ids: [ 1001, 1002, 1003 ] }
  ME-ACC-1004: { state: passed, fingerprint: a1d9615f7cd1, first: agreed, ids: [ 1004, 1005, 1006 ] }
  ME-ACC-1007: { state: passed, fingerprint: c51d5006afe5, first: agreed, ids: [ 1007 ] }
  ME-ACC-1008: { state: passed, fingerprint: 21c3c195f011, first: agreed, ids: [ 1008 ] }
  ME-ACC-1009: { state: passed, fingerprint: 3c3cc373eddc, first: agreed, ids: [ 1009 ] }
  ME-ACC-1010: { state: passed, fingerprint: bdb008e3373f, first: agreed, ids: [ 1010 ] }
  ME-ACC-1101: { state: passed, fingerprint: 1dda1d0668eb, first: agreed, ids: [ 1101, 1102, 1103 ] }
  ME-ACC-1104: { state: passed, fingerprint: 938d0a218e8f, first: agreed, ids: [ 1104, 1105, 1106 ] }
  ME-ACC-1107: { state: passed, fingerprint: c773d9390659, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-ACC-1110: { state: passed, fingerprint: e1739ec5f7a5, first: agreed, ids: [ 1110, 1111, 1112 ] }
  ME-ACC-1113: { state: passed, fingerprint: 19e6fc171bd8, first: agreed, ids: [ 1113 ] }
  ME-ACC-1114: { state: passed, fingerprint: c1116e135fd8, first: agreed, ids: [ 1114 ] }
  ME-ACC-1201: { state: passed, fingerprint: ac28a61cafc3, first: agreed, ids: [ 1201, 1202, 1203 ] }
  ME-ACC-1204: { state: disputed, fingerprint: 6fec10675b80, first: agreed, ids: [], caught: "In case 1205 the key prints 149 A, but the exact result, 148.499 A, rounds to 148 A." }
  ME-ACC-1207: { state: passed, fingerprint: d533e7164265, first: agreed, ids: [ 1207, 1208, 1209 ], caught: "Two of three mistakes need a kVAR that nobody works out here, and leaving out √3 is not offered." }
  ME-ACC-1210: { state: passed, fingerprint: 713012c27cd1, first: agreed, ids: [ 1210, 1211, 1212 ] }
  ME-ACC-1213: { state: passed, fingerprint: c904c81ba679, first: agreed, ids: [ 1213, 1214, 1215 ] }
  ME-ACC-1216: { state: passed, fingerprint: a1d21d5526a0, first: agreed, ids: [ 1216 ] }
  ME-ACC-1301: { state: passed, fingerprint: 8e6802b64354, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-ACC-1304: { state: passed, fingerprint: d5c6a7e5d717, first: agreed, ids: [ 1304 ] }
  ME-ACC-1305: { state: passed, fingerprint: e5e5ba311099, first: agreed, ids: [ 1305 ] }
  ME-ACC-1306: { state: passed, fingerprint: 547fe135b7cd, first: agreed, ids: [ 1306 ], caught: "The key is the only hedged choice, and the stem gives no breaker rating." }
  ME-ACC-1307: { state: passed, fingerprint: 407f8e25b137, first: agreed, ids: [ 1307 ] }
  ME-ACC-1308: { state: passed, fingerprint: 8dec82a203db, first: agreed, ids: [ 1308 ] }
  ME-ACC-1309: { state: passed, fingerprint: 9e579a677bc3, first: agreed, ids: [ 1309 ] }
  ME-ACC-1401: { state: passed, fingerprint: 1aeb78c49549, first: agreed, ids: [ 1401, 1402, 1403 ] }
  ME-ACC-1404: { state: passed, fingerprint: 7e5131e34ff7, first: agreed, ids: [ 1404, 1405, 1406 ] }
  ME-ACC-1407: { state: passed, fingerprint: b9f286d00c34, first: agreed, ids: [ 1407 ] }
  ME-ACC-1408: { state: passed, fingerprint: 748670896c42, first: agreed, ids: [ 1408 ], caught: The stem does not hold resistance fixed; small cables spaced apart run cooler and can drop less. }
