# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-CMP-0101: { state: passed, fingerprint: ed3f0feb59a1, first: agreed, ids: [ 101, 102, 103 ] }
  ME-CMP-0104: { state: passed, fingerprint: 6b5f8c7bbb42, first: agreed, ids: [ 104, 105, 106 ] }
  ME-CMP-0107: { state: passed, fingerprint: 588f00c83dbc, first: agreed, ids: [ 107, 108, 109 ] }
  ME-CMP-0110: { state: passed, fingerprint: dd9e4acb6f8f, first: agreed, ids: [ 110, 111, 112 ] }
  ME-CMP-0113: { state: passed, fingerprint: 497b3d633b3f, first: agreed, ids: [ 113 ] }
  ME-CMP-0114: { state: passed, fingerprint: fbdb5a254b5e, first: agreed, ids: [ 114 ] }
  ME-CMP-0115: { state: passed, fingerprint: 4e5f58f7db79, first: agreed, ids: [ 115 ] }
  ME-CMP-0116: { state: passed, fingerprint: 3e695e13f6fd, first: agreed, ids: [ 116 ] }
  ME-CMP-0201: { state: passed, fingerprint: bfefd71fb20f, first: agreed, ids: [ 201, 202, 203 ] }
  ME-CMP-0204: { state: passed, fingerprint: 95a388099d99, first: agreed, ids: [ 204, 205, 206 ] }
  ME-CMP-0207: { state: passed, fingerprint: b9306c2f1a4b, first: agreed, ids: [ 207 ] }
  ME-CMP-0208: { state: passed, fingerprint: d97e3924f8fb, first: agreed, ids: [ 208 ] }
  ME-CMP-0209: { state: passed, fingerprint: ae8cecdde331, first: agreed, ids: [ 209 ] }
  ME-CMP-0210: { state: passed, fingerprint: e06f9acca0cb, first: agreed, ids: [ 210 ] }
  ME-CMP-0211: { state: passed, fingerprint: df45d506a3f3, first: agreed, ids: [ 211 ] }
  ME-CMP-0212: { state: passed, fingerprint: d5a1859b0a76, first: agreed, ids: [ 212, 213, 214 ], caught: 'The key alone echoes the hot, closed cabinet of the stem, beside three strawmen; "their voltage ... its rating" is garbled' }
  ME-CMP-0301: { state: passed, fingerprint: 23c6ba701851, first: agreed, ids: [ 301, 302, 303 ] }
  ME-CMP-0304: { state: passed, fingerprint: d8dec38e294e, first: agreed, ids: [ 304, 305, 306 ] }
  ME-CMP-0307: { state: passed, fingerprint: a42cc2afcb93, first: agreed, ids: [ 307, 308, 309 ] }
  ME-CMP-0310: { state: passed, fingerprint: c4fe0ef95bde, first: agreed, ids: [ 310, 311, 312 ] }
  ME-CMP-0313: { state: passed, fingerprint: 52d59ed9b57b, first: agreed, ids: [ 313, 314, 315 ] }
  ME-CMP-0316: { state: passed, fingerprint: e3c68778c822, first: agreed, ids: [ 316 ] }
  ME-CMP-0317: { state: passed, fingerprint: 0beff12085da, first: agreed, ids: [ 317 ] }
  ME-CMP-0401: { state: passed, fingerprint: e90b6a6a8271, first: agreed, ids: [ 401, 402, 403 ] }
  ME-CMP-0404: { state: passed, fingerprint: 6e2f30fa3020, first: agreed, ids: [ 404, 405, 406 ] }
  ME-CMP-0407: { state: passed, fingerprint: 0178a77d56a3, first: agreed, ids: [ 407, 408, 409 ] }
  ME-CMP-0410: { state: passed, fingerprint: 12738ca6d2a3, first: agreed, ids: [ 410, 411, 412 ] }
  ME-CMP-0413: { state: passed, fingerprint: 6188a5fbd924, first: agreed, ids: [ 413 ] }
  ME-CMP-0414: { state: passed, fingerprint: ad60b540803e, first: agreed, ids: [ 414 ] }
  ME-CMP-0415: { state: passed, fingerprint: a471d21d95cb, first: agreed, ids: [ 415 ] }
  ME-CMP-0501: { state: passed, fingerprint: 063d0bbe8a61, first: agreed, ids: [ 501, 502, 503 ] }
  ME-CMP-0504: { state: passed, fingerprint: afe2ecc4181f, first: agreed, ids: [ 504, 505, 506 ] }
  ME-CMP-0507: { state: passed, fingerprint: d49b01b3ab82, first: agreed, ids: [ 507 ] }
  ME-CMP-0508: { state: passed, fingerprint: 4734d00f85b6, first: agreed, ids: [ 508 ] }
  ME-CMP-0509: { state: passed, fingerprint: c3e8c3097a10, first: agreed, ids: [ 509 ] }
  ME-CMP-0510: { state: passed, fingerprint: 691964ccae17, first: agreed, ids: [ 510 ] }
  ME-CMP-0511: { state: passed, fingerprint: 0233a8f0b0b3, first: agreed, ids: [ 511 ], caught: '"Compare it with the peak of the wave" is too broad: half-wave with a filter capacitor puts twice the peak on the diode' }
  ME-CMP-0512: { state: passed, fingerprint: fadc71df132f, first: agreed, ids: [ 512 ] }
  ME-CMP-0601: { state: passed, fingerprint: 5729fed45c3b, first: agreed, ids: [ 601, 602, 603 ] }
  ME-CMP-0604: { state: passed, fingerprint: 98a19ba3e2cd, first: agreed, ids: [ 604, 605, 606 ] }
  ME-CMP-0607: { state: passed, fingerprint: 3ba56b2c8a52, first: agreed, ids: [ 607, 608, 609 ] }
  ME-CMP-0610: { state: passed, fingerprint: fe8bd68f26c3, first: agreed, ids: [ 610 ] }
  ME-CMP-0611: { state: passed, fingerprint: 03aaf8556a01, first: agreed, ids: [ 611 ] }
  ME-CMP-0612: { state: passed, fingerprint: 641773df9d17, first: agreed, ids: [ 612 ] }
  ME-CMP-0613: { state: passed, fingerprint: 6a225f9c8a49, first: agreed, ids: [ 613 ] }
  ME-CMP-0614: { state: passed, fingerprint: d41764fd9d71, first: agreed, ids: [ 614 ] }
  ME-CMP-0615: { state: passed, fingerprint: cfa4c2e21851, first: agreed, ids: [ 615 ] }
  ME-CMP-0701: { state: passed, fingerprint: b158e5af5f5a, first: agreed, ids: [ 701, 702, 703 ] }
  ME-CMP-0707: { state: passed, fingerprint: ba23638c01c4, first: agreed, ids: [ 707 ] }
  ME-CMP-0708: { state: passed, fingerprint: f3a114d37d75, first: agreed, ids: [ 708 ] }
  ME-CMP-0709: { state: passed, fingerprint: 70ed1f017ff2, first: agreed, ids: [ 709 ] }
  ME-CMP-0710: { state: passed, fingerprint: f173119be292, first: agreed, ids: [ 710 ] }
  ME-CMP-0711: { state: passed, fingerprint: 1d55b3d20001, first: agreed, ids: [ 711 ] }
  ME-CMP-0712: { state: passed, fingerprint: b12a1eb68a2c, first: agreed, ids: [ 712 ] }
  ME-CMP-0713: { state: passed, fingerprint: a172786123cf, first: agreed, ids: [ 713 ], caught: '"Needs load current to turn off" can be defended, since makers set a minimum load and cure this symptom with a bleeder' }
  ME-CMP-0714: { state: passed, fingerprint: 0583f20a5ed9, first: agreed, ids: [ 714 ] }
  ME-CMP-0801: { state: passed, fingerprint: de8b34057fa6, first: agreed, ids: [ 801, 802, 803 ] }
  ME-CMP-0804: { state: passed, fingerprint: faccfe487ea3, first: agreed, ids: [ 804 ] }
  ME-CMP-0805: { state: passed, fingerprint: 8cbed2d40ffa, first: agreed, ids: [ 805 ] }
  ME-CMP-0806: { state: passed, fingerprint: c07d36ceaeb1, first: agreed, ids: [ 806 ] }
  ME-CMP-0807: { state: passed, fingerprint: 5a81e17ec464, first: agreed, ids: [ 807 ] }
  ME-CMP-0808: { state: passed, fingerprint: be836227073b, first: agreed, ids: [ 808 ] }
  ME-CMP-0901: { state: disputed, fingerprint: 6234beba52e1, first: agreed, ids: [], caught: "In every case the key (20, 40, 90) is the only round number" }
  ME-CMP-0904: { state: passed, fingerprint: 6191a0fb59dd, first: agreed, ids: [ 904 ] }
  ME-CMP-0905: { state: passed, fingerprint: 2ec4effb04f1, first: agreed, ids: [ 905 ] }
  ME-CMP-0906: { state: passed, fingerprint: 22961d0aad3e, first: agreed, ids: [ 906 ] }
  ME-CMP-0907: { state: passed, fingerprint: a290635d14bc, first: agreed, ids: [ 907 ] }
  ME-CMP-0908: { state: passed, fingerprint: 8540f7b38ab5, first: agreed, ids: [ 908 ] }
  ME-CMP-0909: { state: passed, fingerprint: ea0a6dc79395, first: agreed, ids: [ 909 ], caught: The stem asks for a danger and only the key names one }
  ME-CMP-0910: { state: passed, fingerprint: 2f49d4389aed, first: agreed, ids: [ 910 ] }
  ME-CMP-1001: { state: passed, fingerprint: "2567e5365657", first: agreed, ids: [ 1001, 1002, 1003 ] }
  ME-CMP-1004: { state: passed, fingerprint: 22abd62c8d8e, first: agreed, ids: [ 1004, 1005, 1006 ] }
  ME-CMP-1007: { state: passed, fingerprint: 14b8fd36f593, first: agreed, ids: [ 1007, 1008, 1009 ] }
  ME-CMP-1010: { state: passed, fingerprint: d13d098b3d16, first: agreed, ids: [ 1010, 1011, 1012 ] }
  ME-CMP-1013: { state: passed, fingerprint: 67cf3b4b71ac, first: agreed, ids: [ 1013 ] }
  ME-CMP-1014: { state: passed, fingerprint: f5e4541dc7cd, first: agreed, ids: [ 1014 ] }
  ME-CMP-1015: { state: passed, fingerprint: ad20be499758, first: agreed, ids: [ 1015 ] }
  ME-CMP-1016: { state: passed, fingerprint: a21e907f9cae, first: agreed, ids: [ 1016 ] }
  ME-CMP-1101: { state: passed, fingerprint: 0ba2af34d37e, first: agreed, ids: [ 1101, 1102, 1103 ], caught: "The note says that equalizing takes a few hours, but at these voltages a standby bank can need a day or more" }
  ME-CMP-1104: { state: passed, fingerprint: 77ec67734dea, first: agreed, ids: [ 1104, 1105, 1106 ] }
  ME-CMP-1107: { state: passed, fingerprint: bc3311484bdc, first: agreed, ids: [ 1107 ] }
  ME-CMP-1108: { state: passed, fingerprint: 792a21a9a1c6, first: agreed, ids: [ 1108 ] }
  ME-CMP-1109: { state: passed, fingerprint: 80335c9e8e79, first: agreed, ids: [ 1109 ] }
  ME-CMP-1110: { state: passed, fingerprint: 06b90781d2e7, first: agreed, ids: [ 1110 ] }
  ME-CMP-1111: { state: passed, fingerprint: a3034a105318, first: agreed, ids: [ 1111 ] }
  ME-CMP-1112: { state: passed, fingerprint: 7e1947445c11, first: agreed, ids: [ 1112 ] }
  ME-CMP-1113: { state: passed, fingerprint: 279ab38d5ec5, first: agreed, ids: [ 1113 ] }
  ME-CMP-1114: { state: passed, fingerprint: 82e70ebb188e, first: agreed, ids: [ 1114 ] }
  ME-CMP-1201: { state: passed, fingerprint: 5ac0005f53a8, first: agreed, ids: [ 1201, 1202, 1203 ] }
  ME-CMP-1204: { state: passed, fingerprint: 259fcfdf65be, first: agreed, ids: [ 1204 ] }
  ME-CMP-1205: { state: passed, fingerprint: ec03fc280775, first: agreed, ids: [ 1205 ] }
  ME-CMP-1206: { state: passed, fingerprint: aadf556e5ec2, first: agreed, ids: [ 1206 ] }
  ME-CMP-1207: { state: passed, fingerprint: 0fe526659b64, first: agreed, ids: [ 1207 ] }
  ME-CMP-1208: { state: passed, fingerprint: f09c6bcd4792, first: agreed, ids: [ 1208 ] }
  ME-CMP-1209: { state: passed, fingerprint: b54e63cb3301, first: agreed, ids: [ 1209 ] }
  ME-CMP-1211: { state: passed, fingerprint: 7edb1bf3ba3b, first: agreed, ids: [ 1211 ], caught: "The 120 Hz note is garbled: it says that a flicker rate is easy to hear" }
  ME-CMP-1212: { state: passed, fingerprint: bc1809ca8f99, first: agreed, ids: [ 1212 ] }
  ME-CMP-1301: { state: passed, fingerprint: 5743db6d49ac, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-CMP-1304: { state: passed, fingerprint: dfaccb52f338, first: agreed, ids: [ 1304, 1305, 1306 ] }
  ME-CMP-1307: { state: passed, fingerprint: e100e96cea3d, first: agreed, ids: [ 1307 ] }
  ME-CMP-1308: { state: passed, fingerprint: ac9670c4c872, first: agreed, ids: [ 1308 ] }
  ME-CMP-1310: { state: passed, fingerprint: cf3f8777c8f0, first: agreed, ids: [ 1310 ] }
  ME-CMP-1311: { state: passed, fingerprint: 964f2283c385, first: agreed, ids: [ 1311 ] }
  ME-CMP-1312: { state: passed, fingerprint: 957d20bac640, first: agreed, ids: [ 1312 ], caught: "The key, dimmable bulbs and a matching dimmer, is right by its wording alone" }
  ME-CMP-1313: { state: passed, fingerprint: ee1a3416ecfc, first: agreed, ids: [ 1313 ] }
  ME-CMP-1401: { state: passed, fingerprint: 57284fa735d0, first: agreed, ids: [ 1401, 1402, 1403 ] }
  ME-CMP-1404: { state: passed, fingerprint: 1acd2078ed2d, first: agreed, ids: [ 1404, 1405, 1406 ] }
  ME-CMP-1407: { state: passed, fingerprint: 477ae5dae36e, first: agreed, ids: [ 1407, 1408, 1409 ] }
  ME-CMP-1410: { state: passed, fingerprint: 219ee498ad27, first: agreed, ids: [ 1410 ] }
  ME-CMP-1411: { state: passed, fingerprint: 275c562c698f, first: agreed, ids: [ 1411 ] }
