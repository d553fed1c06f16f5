# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-COD-0101: { state: passed, fingerprint: b3da5c4c92ef, first: agreed, ids: [ 101, 102, 103 ] }
  EE-COD-0104: { state: passed, fingerprint: 89bcb329556d, first: agreed, ids: [ 104 ], caught: '"Not unobstructed" is garbled and reads as allowing a blocked exit; the stem omits the required setback of the entrance.' }
  EE-COD-0105: { state: passed, fingerprint: f8a626bdf0ab, first: agreed, ids: [ 105 ] }
  EE-COD-0106: { state: passed, fingerprint: b5a77e22cbd7, first: agreed, ids: [ 106 ] }
  EE-COD-0107: { state: passed, fingerprint: b6f8ac8127b0, first: agreed, ids: [ 107, 108, 109 ] }
  EE-COD-0110: { state: passed, fingerprint: 71cdf89b97c0, first: agreed, ids: [ 110 ] }
  EE-COD-0111: { state: passed, fingerprint: 2e1d9294e70b, first: agreed, ids: [ 111 ] }
  EE-COD-0112: { state: passed, fingerprint: afe118ae1167, first: agreed, ids: [ 112, 113, 114 ] }
  EE-COD-0201: { state: passed, fingerprint: 9be6cff824ac, first: agreed, ids: [ 201 ] }
  EE-COD-0202: { state: passed, fingerprint: 47f4ce88cf90, first: agreed, ids: [ 202 ] }
  EE-COD-0203: { state: passed, fingerprint: bb72805d74b1, first: agreed, ids: [ 203 ] }
  EE-COD-0204: { state: passed, fingerprint: 1c624f6234b8, first: agreed, ids: [ 204 ] }
  EE-COD-0205: { state: passed, fingerprint: 412536d4050e, first: agreed, ids: [ 205 ] }
  EE-COD-0206: { state: passed, fingerprint: 14966cfd9a32, first: agreed, ids: [ 206 ] }
  EE-COD-0207: { state: passed, fingerprint: fd8f44d9c52f, first: agreed, ids: [ 207 ] }
  EE-COD-0208: { state: passed, fingerprint: 81c2e3ba92c1, first: agreed, ids: [ 208, 209, 210 ] }
  EE-COD-0211: { state: passed, fingerprint: 3bcb1ca7a129, first: agreed, ids: [ 211 ] }
  EE-COD-0301: { state: passed, fingerprint: 936db759ca7d, first: agreed, ids: [ 301 ] }
  EE-COD-0302: { state: passed, fingerprint: 00335d851b1d, first: agreed, ids: [ 302 ] }
  EE-COD-0303: { state: passed, fingerprint: 5feaf43ce683, first: agreed, ids: [ 303, 304, 305 ], caught: The first case prints "A 8.4 μF". }
  EE-COD-0306: { state: passed, fingerprint: 1550aed34188, first: agreed, ids: [ 306 ] }
  EE-COD-0307: { state: passed, fingerprint: 03dbe21d254a, first: agreed, ids: [ 307 ] }
  EE-COD-0308: { state: passed, fingerprint: 20a1ea1a36d7, first: agreed, ids: [ 308 ] }
  EE-COD-0309: { state: passed, fingerprint: 5a30bf7e0f48, first: agreed, ids: [ 309, 310, 311 ] }
  EE-COD-0312: { state: passed, fingerprint: c31cff557feb, first: agreed, ids: [ 312 ] }
  EE-COD-0401: { state: passed, fingerprint: 71672acd8379, first: agreed, ids: [ 401 ] }
  EE-COD-0402: { state: passed, fingerprint: 8b9d47d396c8, first: agreed, ids: [ 402 ] }
  EE-COD-0403: { state: passed, fingerprint: 9aede021a6f9, first: agreed, ids: [ 403 ] }
  EE-COD-0404: { state: passed, fingerprint: aa53f28ee863, first: agreed, ids: [ 404 ] }
  EE-COD-0405: { state: passed, fingerprint: ce30c4f25104, first: agreed, ids: [ 405, 406, 407 ] }
  EE-COD-0408: { state: passed, fingerprint: 89d52007e2f5, first: agreed, ids: [ 408, 409, 410 ], caught: '"Which is 4%" can be read as the allowed concentration, and that reading gives an offered wrong choice.' }
  EE-COD-0411: { state: passed, fingerprint: 139fdf3379f7, first: agreed, ids: [ 411, 412, 413 ] }
  EE-COD-0414: { state: passed, fingerprint: 9a75068c36a3, first: agreed, ids: [ 414 ] }
  EE-COD-0501: { state: passed, fingerprint: ff8df6e62de5, first: agreed, ids: [ 501 ] }
  EE-COD-0502: { state: passed, fingerprint: 4b67db403b7e, first: agreed, ids: [ 502 ] }
  EE-COD-0503: { state: passed, fingerprint: a149ef2979d3, first: agreed, ids: [ 503 ] }
  EE-COD-0504: { state: passed, fingerprint: a8763fe3410a, first: agreed, ids: [ 504 ] }
  EE-COD-0505: { state: passed, fingerprint: 51cf52ba1995, first: agreed, ids: [ 505 ], caught: "The main-circuit resistance test is not routine under every IEC switchgear standard, so it can be defended." }
  EE-COD-0506: { state: passed, fingerprint: 6f9b9fa7d475, first: agreed, ids: [ 506 ] }
  EE-COD-0510: { state: passed, fingerprint: 4f13ad6786a7, first: agreed, ids: [ 510 ], caught: '"Six times that current" refers to no current in the explanation.' }
  EE-COD-0511: { state: passed, fingerprint: f0a6f6c1de49, first: agreed, ids: [ 511 ] }
  EE-COD-0512: { state: passed, fingerprint: 96649fa3644d, first: agreed, ids: [ 512 ] }
  EE-COD-0601: { state: passed, fingerprint: b0dbc7f6df7f, first: agreed, ids: [ 601 ] }
  EE-COD-0602: { state: passed, fingerprint: f955ae6c5529, first: agreed, ids: [ 602 ] }
  EE-COD-0603: { state: passed, fingerprint: 34cdc32a0c04, first: agreed, ids: [ 603 ] }
  EE-COD-0604: { state: passed, fingerprint: 9bd7a556e238, first: agreed, ids: [ 604 ] }
  EE-COD-0605: { state: passed, fingerprint: 5513275dc4ab, first: agreed, ids: [ 605 ] }
  EE-COD-0606: { state: passed, fingerprint: 114e18f439ac, first: agreed, ids: [ 606 ] }
  EE-COD-0607: { state: passed, fingerprint: 0e5fb2e99eb5, first: agreed, ids: [ 607 ], caught: "The key is the only choice about the grid, which the stem names." }
  EE-COD-0608: { state: passed, fingerprint: e71a980449f3, first: agreed, ids: [ 608 ] }
  EE-COD-0609: { state: passed, fingerprint: 1cae1cb36031, first: agreed, ids: [ 609, 610, 611 ] }
  EE-COD-0701: { state: passed, fingerprint: b8e7df9cf41d, first: agreed, ids: [ 701 ] }
  EE-COD-0702: { state: passed, fingerprint: "6e5356254476", first: agreed, ids: [ 702, 703, 704 ] }
  EE-COD-0705: { state: passed, fingerprint: 8bb6fd2a2de5, first: agreed, ids: [ 705, 706, 707 ] }
  EE-COD-0708: { state: passed, fingerprint: 97085287e2a1, first: agreed, ids: [ 708, 709, 710 ] }
  EE-COD-0711: { state: passed, fingerprint: 283ff1679329, first: agreed, ids: [ 711 ] }
  EE-COD-0712: { state: passed, fingerprint: ade28059a9c7, first: agreed, ids: [ 712 ] }
  EE-COD-0713: { state: passed, fingerprint: 560514e326c5, first: agreed, ids: [ 713, 714, 715 ] }
  EE-COD-0716: { state: passed, fingerprint: c09798ba0d6c, first: agreed, ids: [ 716, 717, 718 ] }
  EE-COD-0801: { state: passed, fingerprint: 2c65a5c5e0b4, first: agreed, ids: [ 801, 802, 803 ] }
  EE-COD-0804: { state: passed, fingerprint: 374bcdc7da76, first: agreed, ids: [ 804, 805, 806 ] }
  EE-COD-0807: { state: passed, fingerprint: 1c9b6357c2b1, first: agreed, ids: [ 807, 808, 809 ] }
  EE-COD-0810: { state: passed, fingerprint: 52405c6dd3b4, first: agreed, ids: [ 810 ] }
  EE-COD-0811: { state: passed, fingerprint: 0dd40dc131d5, first: agreed, ids: [ 811 ] }
  EE-COD-0812: { state: passed, fingerprint: 5d0bab96f24e, first: agreed, ids: [ 812 ] }
  EE-COD-0813: { state: passed, fingerprint: 353337f1e697, first: agreed, ids: [ 813 ] }
  EE-COD-0814: { state: passed, fingerprint: 865976571d21, first: agreed, ids: [ 814 ] }
  EE-COD-0904: { state: passed, fingerprint: aa33d4e92655, first: agreed, ids: [ 904 ] }
  EE-COD-0905: { state: passed, fingerprint: 1cb6999bd68f, first: agreed, ids: [ 905 ] }
  EE-COD-0906: { state: passed, fingerprint: d3eabda9e204, first: agreed, ids: [ 906 ] }
  EE-COD-0907: { state: passed, fingerprint: 8edb466d060b, first: agreed, ids: [ 907, 908, 909 ] }
  EE-COD-0910: { state: passed, fingerprint: 48b3c83c8d82, first: agreed, ids: [ 910 ] }
  EE-COD-0911: { state: passed, fingerprint: f512fa663059, first: agreed, ids: [ 911 ] }
  EE-COD-0912: { state: passed, fingerprint: fb9c294c801a, first: agreed, ids: [ 912 ] }
  EE-COD-0913: { state: passed, fingerprint: 3246293afd01, first: agreed, ids: [ 913 ] }
  EE-COD-1001: { state: passed, fingerprint: 66139ee794ac, first: agreed, ids: [ 1001 ] }
  EE-COD-1002: { state: passed, fingerprint: 5eae61901d31, first: agreed, ids: [ 1002, 1003, 1004 ] }
  EE-COD-1005: { state: passed, fingerprint: da76d3d97dde, first: agreed, ids: [ 1005, 1006, 1007 ] }
  EE-COD-1008: { state: passed, fingerprint: 77367bb93cea, first: agreed, ids: [ 1008 ] }
  EE-COD-1009: { state: passed, fingerprint: cc9c027f229d, first: agreed, ids: [ 1009 ] }
  EE-COD-1010: { state: passed, fingerprint: 4db065d96afb, first: agreed, ids: [ 1010 ], caught: "The key is the only choice that makes the cubicle safe, and says so." }
  EE-COD-1011: { state: passed, fingerprint: e702f58a6287, first: agreed, ids: [ 1011, 1012, 1013 ] }
  EE-COD-1014: { state: passed, fingerprint: 770ba9c7eea1, first: agreed, ids: [ 1014, 1015, 1016 ] }
  EE-COD-1101: { state: passed, fingerprint: 69576b489a27, first: agreed, ids: [ 1101 ] }
  EE-COD-1102: { state: passed, fingerprint: e9567cb21bd8, first: agreed, ids: [ 1102 ] }
  EE-COD-1103: { state: passed, fingerprint: b237a3217881, first: agreed, ids: [ 1103 ] }
  EE-COD-1104: { state: passed, fingerprint: a387da8300af, first: agreed, ids: [ 1104 ] }
  EE-COD-1105: { state: passed, fingerprint: fd60ad40c590, first: agreed, ids: [ 1105 ], caught: "Three strawmen: no one thinks that a company officer fines, suspends licenses or cancels permits." }
  EE-COD-1106: { state: passed, fingerprint: a9215611c1cb, first: agreed, ids: [ 1106 ] }
  EE-COD-1107: { state: disputed, fingerprint: cdd7335fc978, first: agreed, ids: [], caught: "Three strawmen: the key is the only hazardous job." }
  EE-COD-1108: { state: passed, fingerprint: 1a65a94dd9c1, first: agreed, ids: [ 1108 ] }
  EE-COD-1201: { state: passed, fingerprint: 7fe75e1ed960, first: agreed, ids: [ 1201 ] }
  EE-COD-1202: { state: passed, fingerprint: e972eafa63b4, first: agreed, ids: [ 1202, 1203, 1204 ] }
  EE-COD-1205: { state: passed, fingerprint: 82c471436b27, first: agreed, ids: [ 1205 ] }
  EE-COD-1206: { state: passed, fingerprint: ee8220b86022, first: agreed, ids: [ 1206 ] }
  EE-COD-1207: { state: passed, fingerprint: a13e684613cf, first: agreed, ids: [ 1207 ] }
  EE-COD-1208: { state: passed, fingerprint: 0b84a1408d03, first: agreed, ids: [ 1208 ] }
  EE-COD-1301: { state: passed, fingerprint: 41c80c8fa775, first: agreed, ids: [ 1301 ] }
  EE-COD-1302: { state: passed, fingerprint: a0d6aeafca69, first: agreed, ids: [ 1302 ] }
  EE-COD-1303: { state: passed, fingerprint: 7ae2b58b942d, first: agreed, ids: [ 1303 ] }
  EE-COD-1304: { state: passed, fingerprint: 03601a1d130b, first: agreed, ids: [ 1304 ] }
  EE-COD-1305: { state: disputed, fingerprint: 542bc04b87d5, first: agreed, ids: [], caught: "Trivial: each wrong route is described as safe, and the key wedges a fire door." }
  EE-COD-1306: { state: passed, fingerprint: c15c7283b94f, first: agreed, ids: [ 1306 ], caught: '"Stop that work" in the stem gives away the scope that is asked for.' }
  EE-COD-1307: { state: passed, fingerprint: c62bf16c59f2, first: agreed, ids: [ 1307 ] }
  EE-COD-1308: { state: passed, fingerprint: 1eb6ef6b49e8, first: agreed, ids: [ 1308 ] }
  EE-COD-1309: { state: passed, fingerprint: 446fa0c4f043, first: agreed, ids: [ 1309 ] }
  EE-COD-1310: { state: passed, fingerprint: d6c77367bcff, first: agreed, ids: [ 1310 ] }
