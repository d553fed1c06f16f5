# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-CTL-0101: { state: passed, fingerprint: ddde16d60267, first: agreed, ids: [ 101 ] }
  ME-CTL-0102: { state: passed, fingerprint: 4f9787b989f8, first: agreed, ids: [ 102 ] }
  ME-CTL-0103: { state: passed, fingerprint: 4c1c609d67c9, first: agreed, ids: [ 103 ] }
  ME-CTL-0104: { state: passed, fingerprint: f29ce05d7cbc, first: agreed, ids: [ 104 ] }
  ME-CTL-0105: { state: passed, fingerprint: db6514d0cab5, first: agreed, ids: [ 105 ] }
  ME-CTL-0106: { state: passed, fingerprint: 526ae9e87018, first: agreed, ids: [ 106 ] }
  ME-CTL-0107: { state: passed, fingerprint: 84c4f44c5437, first: agreed, ids: [ 107 ] }
  ME-CTL-0108: { state: passed, fingerprint: 014a85acf13f, first: agreed, ids: [ 108 ] }
  ME-CTL-0109: { state: passed, fingerprint: c06e2f3c45bb, first: agreed, ids: [ 109 ] }
  ME-CTL-0201: { state: passed, fingerprint: 1f8d68f029d7, first: agreed, ids: [ 201 ] }
  ME-CTL-0202: { state: passed, fingerprint: c62d8f2a2287, first: agreed, ids: [ 202 ] }
  ME-CTL-0203: { state: passed, fingerprint: 2e0780c415b6, first: agreed, ids: [ 203 ] }
  ME-CTL-0204: { state: passed, fingerprint: 78132564428a, first: agreed, ids: [ 204 ] }
  ME-CTL-0205: { state: passed, fingerprint: 5b0e7bda14aa, first: agreed, ids: [ 205 ] }
  ME-CTL-0206: { state: passed, fingerprint: 2de4e4f6f4b1, first: agreed, ids: [ 206 ] }
  ME-CTL-0208: { state: passed, fingerprint: a184f4f5e220, first: agreed, ids: [ 208 ] }
  ME-CTL-0209: { state: passed, fingerprint: cba75151f695, first: agreed, ids: [ 209, 210, 211 ] }
  ME-CTL-0301: { state: passed, fingerprint: c37d755a7278, first: agreed, ids: [ 301 ] }
  ME-CTL-0302: { state: passed, fingerprint: 1f93dc4a08e5, first: agreed, ids: [ 302 ] }
  ME-CTL-0303: { state: passed, fingerprint: 5b48059ea442, first: agreed, ids: [ 303 ] }
  ME-CTL-0304: { state: passed, fingerprint: a2f20ad5ec48, first: agreed, ids: [ 304 ] }
  ME-CTL-0305: { state: passed, fingerprint: 146e19f46e34, first: agreed, ids: [ 305 ] }
  ME-CTL-0306: { state: passed, fingerprint: f9852b968907, first: agreed, ids: [ 306 ] }
  ME-CTL-0307: { state: passed, fingerprint: 67c344990b00, first: agreed, ids: [ 307, 308, 309 ] }
  ME-CTL-0310: { state: passed, fingerprint: cd94ce7ae42d, first: agreed, ids: [ 310, 311, 312 ] }
  ME-CTL-0313: { state: passed, fingerprint: d12c515cb214, first: agreed, ids: [ 313 ] }
  ME-CTL-0314: { state: passed, fingerprint: cc6febcfe150, first: agreed, ids: [ 314 ] }
  ME-CTL-0401: { state: passed, fingerprint: 13ab55d26a7d, first: agreed, ids: [ 401 ], caught: "The explanation calls the rest of the rung sound because the motor runs, but a shorted STOP or OL contact also lets it run" }
  ME-CTL-0402: { state: passed, fingerprint: 263fc481377f, first: agreed, ids: [ 402 ] }
  ME-CTL-0403: { state: passed, fingerprint: 280c925785df, first: agreed, ids: [ 403 ] }
  ME-CTL-0404: { state: passed, fingerprint: 1314a45a67c6, first: agreed, ids: [ 404 ] }
  ME-CTL-0405: { state: passed, fingerprint: afd3cef3c5ee, first: agreed, ids: [ 405 ] }
  ME-CTL-0406: { state: passed, fingerprint: 0c917c63630d, first: agreed, ids: [ 406 ] }
  ME-CTL-0407: { state: passed, fingerprint: 79e6ef4be2d1, first: agreed, ids: [ 407 ] }
  ME-CTL-0408: { state: passed, fingerprint: 3a34846a4a85, first: agreed, ids: [ 408 ] }
  ME-CTL-0409: { state: passed, fingerprint: d75a0fbeb32b, first: agreed, ids: [ 409 ] }
  ME-CTL-0501: { state: passed, fingerprint: 89ab7fe75f34, first: agreed, ids: [ 501 ] }
  ME-CTL-0502: { state: passed, fingerprint: bbdc302ba7c3, first: agreed, ids: [ 502 ] }
  ME-CTL-0503: { state: passed, fingerprint: a72547a4267c, first: agreed, ids: [ 503 ] }
  ME-CTL-0504: { state: passed, fingerprint: abd49eec4e7e, first: agreed, ids: [ 504 ] }
  ME-CTL-0505: { state: passed, fingerprint: a4ddda1c2c7e, first: agreed, ids: [ 505 ] }
  ME-CTL-0506: { state: passed, fingerprint: 778f55f53f7d, first: agreed, ids: [ 506 ] }
  ME-CTL-0507: { state: passed, fingerprint: 4c3aa95655a3, first: agreed, ids: [ 507 ] }
  ME-CTL-0508: { state: passed, fingerprint: 690a03d8d86f, first: agreed, ids: [ 508 ] }
  ME-CTL-0601: { state: passed, fingerprint: 89df110fc9de, first: agreed, ids: [ 601, 602, 603 ], caught: 'The explanation gives 1/√3 and "one winding instead of two", which reads as a half and does not make one third' }
  ME-CTL-0604: { state: passed, fingerprint: 9b21a28261c0, first: agreed, ids: [ 604, 605, 606 ] }
  ME-CTL-0607: { state: passed, fingerprint: 5b81f9eebba1, first: agreed, ids: [ 607, 608, 609 ] }
  ME-CTL-0610: { state: passed, fingerprint: 884a03d6266c, first: agreed, ids: [ 610, 611, 612 ] }
  ME-CTL-0613: { state: passed, fingerprint: cce0c384005f, first: agreed, ids: [ 613 ] }
  ME-CTL-0614: { state: passed, fingerprint: 301d00a1f1b6, first: agreed, ids: [ 614 ] }
  ME-CTL-0615: { state: passed, fingerprint: fd8b46214ff3, first: agreed, ids: [ 615 ] }
  ME-CTL-0616: { state: passed, fingerprint: 8b121f8ee0d0, first: agreed, ids: [ 616 ], caught: '"Its sound motor hums" misleads a second-language reader' }
  ME-CTL-0617: { state: passed, fingerprint: fca24f57a2a0, first: agreed, ids: [ 617 ] }
  ME-CTL-0618: { state: passed, fingerprint: 0dc6ab74f085, first: agreed, ids: [ 618 ], caught: "Windings in series at first can be defended: a double-delta motor starts that way on a part-winding starter" }
  ME-CTL-0701: { state: passed, fingerprint: 02c19eadb6d0, first: agreed, ids: [ 701, 702, 703 ] }
  ME-CTL-0704: { state: passed, fingerprint: f426f20dc31e, first: agreed, ids: [ 704 ] }
  ME-CTL-0705: { state: passed, fingerprint: 40b746f9fa2c, first: agreed, ids: [ 705 ] }
  ME-CTL-0706: { state: passed, fingerprint: bde68e21f5ac, first: agreed, ids: [ 706 ] }
  ME-CTL-0707: { state: passed, fingerprint: 9efa6f1d5a88, first: agreed, ids: [ 707 ] }
  ME-CTL-0708: { state: passed, fingerprint: 8d54b909dad8, first: agreed, ids: [ 708 ] }
  ME-CTL-0801: { state: passed, fingerprint: e67b2c8599b6, first: agreed, ids: [ 801 ] }
  ME-CTL-0802: { state: passed, fingerprint: 3e225924adf2, first: agreed, ids: [ 802 ] }
  ME-CTL-0803: { state: passed, fingerprint: 772b76326f0c, first: agreed, ids: [ 803 ] }
  ME-CTL-0804: { state: passed, fingerprint: a52372678fb8, first: agreed, ids: [ 804, 805, 806 ], caught: "Taking off one volt for each hertz is an invented mistake, and the inverted ratio is missing" }
  ME-CTL-0807: { state: passed, fingerprint: 2ebda4ae1bb3, first: agreed, ids: [ 807, 808, 809 ] }
  ME-CTL-0810: { state: passed, fingerprint: b505cfd71f0c, first: agreed, ids: [ 810, 811, 812 ] }
  ME-CTL-0813: { state: passed, fingerprint: c0f1c57d86c6, first: agreed, ids: [ 813 ] }
  ME-CTL-0814: { state: passed, fingerprint: d7e9becf724b, first: agreed, ids: [ 814 ] }
  ME-CTL-0815: { state: passed, fingerprint: 7463596fa811, first: agreed, ids: [ 815 ] }
  ME-CTL-0901: { state: passed, fingerprint: 8c67488595f2, first: agreed, ids: [ 901 ] }
  ME-CTL-0902: { state: passed, fingerprint: bbc5f3057fb8, first: agreed, ids: [ 902, 903, 904 ] }
  ME-CTL-0905: { state: passed, fingerprint: 732cc754d5a5, first: agreed, ids: [ 905 ] }
  ME-CTL-0906: { state: passed, fingerprint: edd490e6aac4, first: agreed, ids: [ 906 ] }
  ME-CTL-0907: { state: passed, fingerprint: de7a9d438aac, first: agreed, ids: [ 907 ] }
  ME-CTL-0908: { state: passed, fingerprint: e47190c6ce3d, first: agreed, ids: [ 908 ] }
  ME-CTL-0909: { state: passed, fingerprint: b19e91bd5990, first: agreed, ids: [ 909 ] }
  ME-CTL-0910: { state: passed, fingerprint: d94c7a58e4b6, first: agreed, ids: [ 910 ], caught: 'In the key, "which pump leads" reads as the wires of the pump' }
  ME-CTL-1001: { state: passed, fingerprint: bb73afde271f, first: agreed, ids: [ 1001 ] }
  ME-CTL-1002: { state: passed, fingerprint: 8967945ac865, first: agreed, ids: [ 1002 ] }
  ME-CTL-1003: { state: passed, fingerprint: 6dfb8e88627c, first: agreed, ids: [ 1003, 1004, 1005 ] }
  ME-CTL-1006: { state: passed, fingerprint: 0739312a7c2c, first: agreed, ids: [ 1006 ] }
  ME-CTL-1007: { state: passed, fingerprint: 43535116070b, first: agreed, ids: [ 1007 ] }
  ME-CTL-1008: { state: passed, fingerprint: 8ee8a15994be, first: agreed, ids: [ 1008 ] }
  ME-CTL-1101: { state: passed, fingerprint: d702cd1ac809, first: agreed, ids: [ 1101 ] }
  ME-CTL-1102: { state: passed, fingerprint: ba5edd132fd7, first: agreed, ids: [ 1102 ], caught: Three choices say "it" for a current that the stem never names }
  ME-CTL-1103: { state: passed, fingerprint: bee69d2fa22c, first: agreed, ids: [ 1103 ] }
  ME-CTL-1104: { state: passed, fingerprint: 3bda91ffd596, first: agreed, ids: [ 1104 ] }
  ME-CTL-1105: { state: passed, fingerprint: d8accb625518, first: agreed, ids: [ 1105 ] }
  ME-CTL-1106: { state: passed, fingerprint: 70f417637ad7, first: agreed, ids: [ 1106 ] }
  ME-CTL-1107: { state: passed, fingerprint: 6dd5e5795b89, first: agreed, ids: [ 1107 ] }
  ME-CTL-1108: { state: passed, fingerprint: 8f2790b4017e, first: agreed, ids: [ 1108, 1109, 1110 ] }
  ME-CTL-1201: { state: passed, fingerprint: 85b26dc70eba, first: agreed, ids: [ 1201 ] }
  ME-CTL-1202: { state: passed, fingerprint: e51102fb1120, first: agreed, ids: [ 1202 ] }
  ME-CTL-1203: { state: passed, fingerprint: 086fbeb5fe7b, first: agreed, ids: [ 1203 ] }
  ME-CTL-1204: { state: passed, fingerprint: bb3d44679839, first: agreed, ids: [ 1204 ] }
  ME-CTL-1205: { state: passed, fingerprint: 7f79320ef6ba, first: agreed, ids: [ 1205, 1206, 1207 ] }
  ME-CTL-1208: { state: passed, fingerprint: 7857571b883b, first: agreed, ids: [ 1208, 1209, 1210 ] }
  ME-CTL-1211: { state: passed, fingerprint: 5365cc24bbb4, first: agreed, ids: [ 1211 ] }
  ME-CTL-1212: { state: passed, fingerprint: b3890ab84da5, first: agreed, ids: [ 1212 ], caught: "The key is the longest and the only hedged choice, beside two strawmen about ratings" }
  ME-CTL-1213: { state: passed, fingerprint: 38aed0bf2734, first: agreed, ids: [ 1213 ] }
  ME-CTL-1301: { state: passed, fingerprint: 6b495e49741a, first: agreed, ids: [ 1301 ] }
  ME-CTL-1302: { state: passed, fingerprint: e0f67efc22f8, first: agreed, ids: [ 1302 ] }
  ME-CTL-1304: { state: passed, fingerprint: bbae10db7220, first: agreed, ids: [ 1304 ] }
  ME-CTL-1305: { state: passed, fingerprint: af5bbf71d13e, first: agreed, ids: [ 1305 ] }
  ME-CTL-1401: { state: passed, fingerprint: 4f5423a6f96f, first: agreed, ids: [ 1401 ] }
  ME-CTL-1402: { state: passed, fingerprint: 28b6cc677114, first: agreed, ids: [ 1402 ] }
  ME-CTL-1403: { state: passed, fingerprint: 5f7caad2f249, first: agreed, ids: [ 1403 ] }
  ME-CTL-1404: { state: passed, fingerprint: 85150ea03321, first: agreed, ids: [ 1404 ] }
  ME-CTL-1405: { state: passed, fingerprint: 44204e3e53bf, first: agreed, ids: [ 1405 ] }
  ME-CTL-1406: { state: passed, fingerprint: 9797b457944a, first: agreed, ids: [ 1406, 1407, 1408 ] }
