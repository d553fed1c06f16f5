# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-LAW-0101: { state: passed, fingerprint: b9b14fb1f61f, first: agreed, ids: [ 101 ] }
  ME-LAW-0102: { state: passed, fingerprint: 9eb16dbecc34, first: agreed, ids: [ 102 ] }
  ME-LAW-0103: { state: passed, fingerprint: 07e33b9d11a4, first: agreed, ids: [ 103 ] }
  ME-LAW-0104: { state: passed, fingerprint: 00d8a7527996, first: agreed, ids: [ 104 ] }
  ME-LAW-0105: { state: passed, fingerprint: 29f7af824151, first: agreed, ids: [ 105 ] }
  ME-LAW-0106: { state: passed, fingerprint: 5546c0ef7361, first: agreed, ids: [ 106 ] }
  ME-LAW-0107: { state: passed, fingerprint: 8c1cd8113d2a, first: agreed, ids: [ 107 ] }
  ME-LAW-0108: { state: passed, fingerprint: bfbd212c43d9, first: agreed, ids: [ 108 ] }
  ME-LAW-0201: { state: passed, fingerprint: c4e3e4e2b0ab, first: agreed, ids: [ 201 ] }
  ME-LAW-0202: { state: passed, fingerprint: ce1be15d4c84, first: agreed, ids: [ 202 ] }
  ME-LAW-0203: { state: passed, fingerprint: 25843e980ded, first: agreed, ids: [ 203 ] }
  ME-LAW-0204: { state: passed, fingerprint: f3843cb7284a, first: agreed, ids: [ 204 ] }
  ME-LAW-0205: { state: passed, fingerprint: 2b2ab400a68c, first: agreed, ids: [ 205, 206, 207 ] }
  ME-LAW-0208: { state: passed, fingerprint: 33780d5a5fb3, first: agreed, ids: [ 208 ] }
  ME-LAW-0209: { state: passed, fingerprint: ac24b13cbb1e, first: agreed, ids: [ 209 ] }
  ME-LAW-0210: { state: passed, fingerprint: 0a55aacc842f, first: agreed, ids: [ 210 ] }
  ME-LAW-0211: { state: passed, fingerprint: 7ac4728376a7, first: agreed, ids: [ 211 ] }
  ME-LAW-0301: { state: passed, fingerprint: 2970a97c3b8d, first: agreed, ids: [ 301 ] }
  ME-LAW-0302: { state: passed, fingerprint: e99d2d8a339c, first: agreed, ids: [ 302 ] }
  ME-LAW-0303: { state: passed, fingerprint: e09c19856fa3, first: agreed, ids: [ 303 ] }
  ME-LAW-0304: { state: passed, fingerprint: b7cd80eee44c, first: agreed, ids: [ 304 ] }
  ME-LAW-0305: { state: passed, fingerprint: 9f0f86d73a3e, first: agreed, ids: [ 305 ] }
  ME-LAW-0306: { state: passed, fingerprint: 5a540c011241, first: agreed, ids: [ 306 ] }
  ME-LAW-0307: { state: passed, fingerprint: b27b24bb6e5e, first: agreed, ids: [ 307 ] }
  ME-LAW-0308: { state: passed, fingerprint: c1a79bb2d4ab, first: agreed, ids: [ 308 ] }
  ME-LAW-0401: { state: passed, fingerprint: e096923c3028, first: agreed, ids: [ 401 ] }
  ME-LAW-0402: { state: passed, fingerprint: b85d4ac303c5, first: agreed, ids: [ 402 ] }
  ME-LAW-0403: { state: passed, fingerprint: 3c1a98e4e3e4, first: agreed, ids: [ 403 ], caught: "The wire size is not given, so a 30 A breaker could be defended" }
  ME-LAW-0404: { state: passed, fingerprint: 99fac0e7f454, first: agreed, ids: [ 404 ] }
  ME-LAW-0405: { state: passed, fingerprint: 540be09ad17b, first: agreed, ids: [ 405 ] }
  ME-LAW-0406: { state: passed, fingerprint: a997628eee76, first: agreed, ids: [ 406 ], caught: '"Take a delay to his superiors" is garbled for a second-language reader' }
  ME-LAW-0407: { state: passed, fingerprint: 0aa1432cd183, first: agreed, ids: [ 407 ] }
  ME-LAW-0501: { state: passed, fingerprint: 6f176106478d, first: agreed, ids: [ 501 ] }
  ME-LAW-0502: { state: passed, fingerprint: 197f12c8a837, first: agreed, ids: [ 502 ], caught: '"Guilty even if unaware" can be argued: Section 2(c) bans using a jumper without the word knowingly' }
  ME-LAW-0503: { state: passed, fingerprint: 61465259e7f3, first: agreed, ids: [ 503 ] }
  ME-LAW-0504: { state: passed, fingerprint: 9280dc32baa3, first: agreed, ids: [ 504 ] }
  ME-LAW-0505: { state: passed, fingerprint: 7ddb5672a7b3, first: agreed, ids: [ 505, 506, 507 ] }
  ME-LAW-0508: { state: passed, fingerprint: cbe061c46bcf, first: agreed, ids: [ 508 ] }
  ME-LAW-0509: { state: passed, fingerprint: 7ef2f989aabb, first: agreed, ids: [ 509 ] }
  ME-LAW-0510: { state: disputed, fingerprint: 22aaa0a8f57b, first: agreed, ids: [], caught: Three harmless strawmen leave the key as the only hazardous act }
  ME-LAW-0511: { state: passed, fingerprint: 02cd1f66b27e, first: agreed, ids: [ 511 ] }
  ME-LAW-0601: { state: passed, fingerprint: ff3475db82fe, first: agreed, ids: [ 601 ] }
  ME-LAW-0602: { state: passed, fingerprint: 86e8a05ef71c, first: agreed, ids: [ 602 ] }
  ME-LAW-0603: { state: passed, fingerprint: a974463f91ab, first: agreed, ids: [ 603 ] }
  ME-LAW-0604: { state: passed, fingerprint: b566f19a30a8, first: agreed, ids: [ 604 ] }
  ME-LAW-0605: { state: passed, fingerprint: 7214dda91b8f, first: agreed, ids: [ 605 ] }
  ME-LAW-0606: { state: passed, fingerprint: 00f66f5629bd, first: agreed, ids: [ 606 ] }
  ME-LAW-0607: { state: disputed, fingerprint: 6672038f4a2f, first: agreed, ids: [], caught: "Trivial, and the key is the only choice that echoes the stem's word language" }
  ME-LAW-0608: { state: passed, fingerprint: 3d14758e88dc, first: agreed, ids: [ 608 ] }
  ME-LAW-0701: { state: passed, fingerprint: 85173551ff17, first: agreed, ids: [ 701 ] }
  ME-LAW-0702: { state: passed, fingerprint: 3df573a107e9, first: agreed, ids: [ 702 ] }
  ME-LAW-0703: { state: passed, fingerprint: bdf54d649bb0, first: agreed, ids: [ 703 ] }
  ME-LAW-0704: { state: passed, fingerprint: 73e93f6f8668, first: agreed, ids: [ 704 ], caught: "Unsafe: leaves the idea that 230 V is harmless to dry skin" }
  ME-LAW-0705: { state: passed, fingerprint: 09da036c1110, first: agreed, ids: [ 705 ], caught: "The open neutral rises to the line-to-neutral voltage, not to line voltage" }
  ME-LAW-0706: { state: passed, fingerprint: 4ef2c572190a, first: agreed, ids: [ 706 ] }
  ME-LAW-0707: { state: passed, fingerprint: 15a195abb732, first: agreed, ids: [ 707 ], caught: "Unsafe: the escape from a burning truck stops at the jump, with no shuffle away" }
  ME-LAW-0708: { state: passed, fingerprint: b85ac1804978, first: agreed, ids: [ 708 ] }
  ME-LAW-0709: { state: passed, fingerprint: 0eb45129adb0, first: agreed, ids: [ 709 ] }
  ME-LAW-0801: { state: passed, fingerprint: c17ddd6890f9, first: agreed, ids: [ 801 ] }
  ME-LAW-0802: { state: passed, fingerprint: d69d5ef76311, first: agreed, ids: [ 802 ] }
  ME-LAW-0803: { state: passed, fingerprint: cbf9e5927c42, first: agreed, ids: [ 803 ] }
  ME-LAW-0804: { state: passed, fingerprint: 990f4decf0a2, first: agreed, ids: [ 804 ] }
  ME-LAW-0805: { state: passed, fingerprint: 03e221035db6, first: agreed, ids: [ 805 ] }
  ME-LAW-0806: { state: passed, fingerprint: 0b97960e4ee1, first: agreed, ids: [ 806 ], caught: 'The key is the only choice with a supervisor and a procedure, and "traces him" is hard English' }
  ME-LAW-0807: { state: passed, fingerprint: 7eac22f6a805, first: agreed, ids: [ 807 ] }
  ME-LAW-0808: { state: passed, fingerprint: b4ea9dd9c585, first: agreed, ids: [ 808 ] }
  ME-LAW-0809: { state: passed, fingerprint: 4bb5f2e3b16e, first: agreed, ids: [ 809 ] }
  ME-LAW-0810: { state: passed, fingerprint: 96dd5802945e, first: agreed, ids: [ 810 ] }
  ME-LAW-0901: { state: passed, fingerprint: 3814126830ab, first: agreed, ids: [ 901 ] }
  ME-LAW-0902: { state: passed, fingerprint: 5bb5a22195d6, first: agreed, ids: [ 902 ] }
  ME-LAW-0903: { state: passed, fingerprint: 0c5380868e58, first: agreed, ids: [ 903 ] }
  ME-LAW-0904: { state: passed, fingerprint: 6ca37f3b3cdb, first: agreed, ids: [ 904 ] }
  ME-LAW-0905: { state: passed, fingerprint: 5ddad62d0174, first: agreed, ids: [ 905 ] }
  ME-LAW-0906: { state: passed, fingerprint: f5ee16608100, first: agreed, ids: [ 906 ] }
  ME-LAW-0907: { state: passed, fingerprint: 345f99df5446, first: agreed, ids: [ 907 ], caught: "The key alone echoes arc, and the explanation implies that a shield is enough at any energy" }
  ME-LAW-0908: { state: passed, fingerprint: 82e4e4bc9bd2, first: agreed, ids: [ 908 ] }
  ME-LAW-1001: { state: passed, fingerprint: 6152cf4e9d46, first: agreed, ids: [ 1001 ] }
  ME-LAW-1002: { state: passed, fingerprint: c770f7d7772d, first: agreed, ids: [ 1002, 1003, 1004 ] }
  ME-LAW-1005: { state: passed, fingerprint: a6d61827cc1c, first: agreed, ids: [ 1005 ] }
  ME-LAW-1006: { state: passed, fingerprint: 6572b805665d, first: agreed, ids: [ 1006 ] }
  ME-LAW-1007: { state: passed, fingerprint: ad06bdbc9f1f, first: agreed, ids: [ 1007 ] }
  ME-LAW-1008: { state: passed, fingerprint: 24366607ae7c, first: agreed, ids: [ 1008 ] }
  ME-LAW-1009: { state: passed, fingerprint: d18aa78b3d6d, first: agreed, ids: [ 1009 ] }
  ME-LAW-1010: { state: passed, fingerprint: b6e437b971e9, first: agreed, ids: [ 1010 ], caught: "Unsafe: breakers are replaced on a utility outage alone, with no lockout or voltage test" }
  ME-LAW-1101: { state: passed, fingerprint: 830335507a41, first: agreed, ids: [ 1101 ], caught: "Unsafe: the rescuer goes to the victim without making sure that he is free and the switch stays off" }
  ME-LAW-1102: { state: passed, fingerprint: 9822c838193b, first: agreed, ids: [ 1102 ] }
  ME-LAW-1103: { state: passed, fingerprint: d47d0881eb7c, first: agreed, ids: [ 1103 ] }
  ME-LAW-1104: { state: passed, fingerprint: bb5e394d2fbe, first: agreed, ids: [ 1104 ] }
  ME-LAW-1105: { state: passed, fingerprint: 447d5565821e, first: agreed, ids: [ 1105 ] }
  ME-LAW-1106: { state: passed, fingerprint: da340d9d9f89, first: agreed, ids: [ 1106 ] }
  ME-LAW-1107: { state: passed, fingerprint: 0f3991b6588c, first: agreed, ids: [ 1107 ] }
  ME-LAW-1108: { state: passed, fingerprint: 2f4e60ce7da9, first: agreed, ids: [ 1108 ] }
  ME-LAW-1109: { state: passed, fingerprint: 1a1e0639dc99, first: agreed, ids: [ 1109 ] }
  ME-LAW-1201: { state: passed, fingerprint: 6b7b6d5cd02a, first: agreed, ids: [ 1201 ], caught: First aid for a blistered burn ends with no cover and no medical care }
  ME-LAW-1202: { state: passed, fingerprint: b22d7bbf10c7, first: agreed, ids: [ 1202 ] }
  ME-LAW-1203: { state: passed, fingerprint: 5ac8ee0b3e0a, first: agreed, ids: [ 1203 ] }
  ME-LAW-1204: { state: passed, fingerprint: cd6357ee0185, first: agreed, ids: [ 1204 ], caught: "No clean pad or barrier against blood, and a tourniquet is advised with no placement" }
  ME-LAW-1205: { state: passed, fingerprint: 12686ba66985, first: agreed, ids: [ 1205 ] }
  ME-LAW-1206: { state: passed, fingerprint: 9699668774ce, first: agreed, ids: [ 1206 ] }
  ME-LAW-1207: { state: passed, fingerprint: b43546ce1e35, first: agreed, ids: [ 1207 ] }
  ME-LAW-1208: { state: passed, fingerprint: 3f4ac0ff7452, first: agreed, ids: [ 1208 ], caught: "Unsafe: a barely conscious man is immersed with no watch on breathing and no end point" }
  ME-LAW-1301: { state: passed, fingerprint: 7a7c18da9b01, first: agreed, ids: [ 1301 ] }
  ME-LAW-1302: { state: passed, fingerprint: 4e39e707f15b, first: agreed, ids: [ 1302 ] }
  ME-LAW-1303: { state: passed, fingerprint: d179dfbcb54a, first: agreed, ids: [ 1303 ], caught: Ordinary dry chemical is not rated for burning cardboard; the stem must say ABC }
  ME-LAW-1304: { state: passed, fingerprint: de99d20199c2, first: agreed, ids: [ 1304 ], caught: "Unsafe: the fire is fought and left without anyone raising the alarm" }
  ME-LAW-1305: { state: passed, fingerprint: 54541aaff980, first: agreed, ids: [ 1305 ] }
  ME-LAW-1306: { state: passed, fingerprint: 83f8be2b5989, first: agreed, ids: [ 1306 ] }
  ME-LAW-1307: { state: passed, fingerprint: f0f394f2921f, first: agreed, ids: [ 1307 ] }
  ME-LAW-1308: { state: passed, fingerprint: 32e66f1cb797, first: agreed, ids: [ 1308 ], caught: "The key alone mentions fire, beside three harmless strawmen" }
