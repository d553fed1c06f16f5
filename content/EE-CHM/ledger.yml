# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-CHM-0101: { state: passed, fingerprint: fe349e626337, first: agreed, ids: [ 101, 102, 103 ], caught: "a note does not produce its number: solving M = x m1 gives over 100%, not 99.03%" }
  EE-CHM-0104: { state: passed, fingerprint: fbf4e1af16e2, first: agreed, ids: [ 104, 105, 106 ] }
  EE-CHM-0107: { state: passed, fingerprint: 1059a7687d32, first: agreed, ids: [ 107 ] }
  EE-CHM-0108: { state: passed, fingerprint: 27bbb5232580, first: agreed, ids: [ 108 ] }
  EE-CHM-0109: { state: passed, fingerprint: 9726a92fff3b, first: agreed, ids: [ 109 ] }
  EE-CHM-0110: { state: passed, fingerprint: 93b040f2961a, first: agreed, ids: [ 110 ] }
  EE-CHM-0111: { state: passed, fingerprint: 912abf937691, first: agreed, ids: [ 111 ] }
  EE-CHM-0112: { state: passed, fingerprint: 3829cda7f010, first: agreed, ids: [ 112 ] }
  EE-CHM-0113: { state: passed, fingerprint: c56813981c87, first: agreed, ids: [ 113 ] }
  EE-CHM-0201: { state: passed, fingerprint: a715e68c6759, first: agreed, ids: [ 201 ] }
  EE-CHM-0202: { state: passed, fingerprint: d99823be75df, first: agreed, ids: [ 202 ] }
  EE-CHM-0203: { state: passed, fingerprint: 7b7a7eb3326d, first: agreed, ids: [ 203 ] }
  EE-CHM-0204: { state: passed, fingerprint: 6d20a8b89920, first: agreed, ids: [ 204 ] }
  EE-CHM-0205: { state: passed, fingerprint: 435c7c556ace, first: agreed, ids: [ 205 ], caught: the key stands out as the only choice that is not a dioxide }
  EE-CHM-0206: { state: passed, fingerprint: 71a47c765802, first: agreed, ids: [ 206 ] }
  EE-CHM-0301: { state: passed, fingerprint: bc956da65cdf, first: agreed, ids: [ 301 ] }
  EE-CHM-0302: { state: passed, fingerprint: 680cf2b3e5a5, first: agreed, ids: [ 302 ] }
  EE-CHM-0303: { state: passed, fingerprint: ea1d45c66b2f, first: agreed, ids: [ 303 ] }
  EE-CHM-0304: { state: passed, fingerprint: 0bd9db9788ff, first: agreed, ids: [ 304 ] }
  EE-CHM-0305: { state: passed, fingerprint: b63105f2ca6f, first: agreed, ids: [ 305 ] }
  EE-CHM-0306: { state: passed, fingerprint: 454076af6455, first: agreed, ids: [ 306 ] }
  EE-CHM-0307: { state: passed, fingerprint: 30629f29d3fb, first: agreed, ids: [ 307 ] }
  EE-CHM-0308: { state: passed, fingerprint: b3c99a63a67c, first: agreed, ids: [ 308 ] }
  EE-CHM-0401: { state: passed, fingerprint: b6fabf421bb6, first: agreed, ids: [ 401, 402, 403 ], caught: one case reads "a 85 cm length" }
  EE-CHM-0404: { state: passed, fingerprint: 2e168d987fc9, first: agreed, ids: [ 404, 405, 406 ] }
  EE-CHM-0407: { state: passed, fingerprint: 28607eb26396, first: agreed, ids: [ 407, 408, 409 ] }
  EE-CHM-0410: { state: passed, fingerprint: 6f4e6d493bc1, first: agreed, ids: [ 410, 411, 412 ] }
  EE-CHM-0413: { state: passed, fingerprint: 606ea30ee1fa, first: agreed, ids: [ 413 ] }
  EE-CHM-0414: { state: passed, fingerprint: 2e2e5f2cf16a, first: agreed, ids: [ 414 ] }
  EE-CHM-0501: { state: passed, fingerprint: 978eb92a0dff, first: agreed, ids: [ 501, 502, 503 ] }
  EE-CHM-0504: { state: passed, fingerprint: 20c3772cf865, first: agreed, ids: [ 504, 505, 506 ] }
  EE-CHM-0507: { state: passed, fingerprint: 438ddc18d225, first: agreed, ids: [ 507, 508, 509 ] }
  EE-CHM-0510: { state: passed, fingerprint: f0ea6f1312a2, first: agreed, ids: [ 510, 511, 512 ], caught: "doubled unit in the stem: one mole occupies 22.4 L/mol" }
  EE-CHM-0513: { state: passed, fingerprint: 59eb4db435b0, first: agreed, ids: [ 513 ] }
  EE-CHM-0514: { state: passed, fingerprint: 18626bc46138, first: agreed, ids: [ 514 ] }
  EE-CHM-0515: { state: passed, fingerprint: 15bf6998cd8d, first: agreed, ids: [ 515 ], caught: "a note says that oxidizing a metal gives off no gas, which is untrue of a metal in acid" }
  EE-CHM-0516: { state: passed, fingerprint: 84daa513b625, first: agreed, ids: [ 516 ] }
  EE-CHM-0601: { state: passed, fingerprint: d2ce9302cd23, first: agreed, ids: [ 601, 602, 603 ] }
  EE-CHM-0604: { state: passed, fingerprint: 6a6a3e9b3f01, first: agreed, ids: [ 604, 605, 606 ] }
  EE-CHM-0607: { state: passed, fingerprint: 77c2af88ed1e, first: agreed, ids: [ 607, 608, 609 ] }
  EE-CHM-0610: { state: passed, fingerprint: eabe0f2724ec, first: agreed, ids: [ 610, 611, 612 ] }
  EE-CHM-0613: { state: passed, fingerprint: 9e39cf61c287, first: agreed, ids: [ 613 ] }
  EE-CHM-0614: { state: passed, fingerprint: 035bb67b8e97, first: agreed, ids: [ 614 ] }
  EE-CHM-0615: { state: passed, fingerprint: 52eddcd2bb34, first: agreed, ids: [ 615 ] }
  EE-CHM-0616: { state: passed, fingerprint: 9a53aa16a5ba, first: agreed, ids: [ 616 ], caught: the note on half the pressure is garbled and reads as support for that choice }
  EE-CHM-0701: { state: passed, fingerprint: 53bd0296e8e7, first: agreed, ids: [ 701, 702, 703 ] }
  EE-CHM-0704: { state: passed, fingerprint: 9d6f9a4c5822, first: agreed, ids: [ 704, 705, 706 ] }
  EE-CHM-0707: { state: passed, fingerprint: 17e9c4c0d225, first: agreed, ids: [ 707, 708, 709 ] }
  EE-CHM-0710: { state: passed, fingerprint: eaf13e894c3f, first: agreed, ids: [ 710, 711, 712 ] }
  EE-CHM-0713: { state: passed, fingerprint: ce1c2d32c86d, first: agreed, ids: [ 713 ] }
  EE-CHM-0714: { state: passed, fingerprint: 5519a0a4bc5f, first: agreed, ids: [ 714 ] }
  EE-CHM-0715: { state: passed, fingerprint: 57b05416106c, first: agreed, ids: [ 715 ] }
  EE-CHM-0716: { state: passed, fingerprint: 968712167d4e, first: agreed, ids: [ 716 ], caught: the key stands out as the only choice that names osmotic pressure }
  EE-CHM-0717: { state: passed, fingerprint: bdd70608e8e8, first: agreed, ids: [ 717 ] }
  EE-CHM-0801: { state: passed, fingerprint: eeacdc5db435, first: agreed, ids: [ 801, 802, 803 ] }
  EE-CHM-0804: { state: passed, fingerprint: f97aa98875ac, first: agreed, ids: [ 804, 805, 806 ] }
  EE-CHM-0807: { state: passed, fingerprint: c446ec310788, first: agreed, ids: [ 807, 808, 809 ] }
  EE-CHM-0810: { state: passed, fingerprint: 45208281591d, first: agreed, ids: [ 810, 811, 812 ] }
  EE-CHM-0813: { state: passed, fingerprint: 0b15a3a942c6, first: agreed, ids: [ 813 ] }
  EE-CHM-0814: { state: passed, fingerprint: 86d0c22361c3, first: agreed, ids: [ 814 ] }
  EE-CHM-0815: { state: passed, fingerprint: d120d3f93fc1, first: agreed, ids: [ 815 ] }
  EE-CHM-0816: { state: passed, fingerprint: a3cef653f29b, first: agreed, ids: [ 816 ], caught: the key stands out as the only choice that is not an element }
  EE-CHM-0817: { state: passed, fingerprint: 68eefddc9254, first: agreed, ids: [ 817 ] }
  EE-CHM-0901: { state: passed, fingerprint: b5e4c1aa981b, first: agreed, ids: [ 901, 902, 903 ] }
  EE-CHM-0904: { state: passed, fingerprint: 3076e7e1d49f, first: agreed, ids: [ 904, 905, 906 ] }
  EE-CHM-0907: { state: passed, fingerprint: a1786b9ccc85, first: agreed, ids: [ 907, 908, 909 ] }
  EE-CHM-0910: { state: passed, fingerprint: 5c173ec8135f, first: agreed, ids: [ 910, 911, 912 ] }
  EE-CHM-0913: { state: passed, fingerprint: ecc1c2fec247, first: agreed, ids: [ 913 ] }
  EE-CHM-0914: { state: passed, fingerprint: 93d645d5074b, first: agreed, ids: [ 914 ] }
  EE-CHM-0915: { state: passed, fingerprint: 3bb75afae3c1, first: agreed, ids: [ 915 ] }
  EE-CHM-0916: { state: passed, fingerprint: 579a904b812f, first: agreed, ids: [ 916 ] }
  EE-CHM-0917: { state: passed, fingerprint: 077516f89730, first: agreed, ids: [ 917 ] }
  EE-CHM-1001: { state: passed, fingerprint: 00377baf5b92, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-CHM-1004: { state: passed, fingerprint: a4704e61d595, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-CHM-1007: { state: passed, fingerprint: 3b456e666149, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-CHM-1010: { state: passed, fingerprint: d68ef0e3a475, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-CHM-1013: { state: passed, fingerprint: 88a2b3ae37f1, first: agreed, ids: [ 1013 ] }
  EE-CHM-1014: { state: passed, fingerprint: "963904537627", first: agreed, ids: [ 1014 ] }
  EE-CHM-1015: { state: passed, fingerprint: 7b0942f762e7, first: agreed, ids: [ 1015 ] }
  EE-CHM-1016: { state: passed, fingerprint: 2b24d08c0dee, first: agreed, ids: [ 1016 ] }
  EE-CHM-1101: { state: passed, fingerprint: 616cb86e6c08, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-CHM-1104: { state: passed, fingerprint: bf2ae1935d4a, first: agreed, ids: [ 1104, 1105, 1106 ] }
  EE-CHM-1107: { state: passed, fingerprint: f4c200eeb058, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-CHM-1110: { state: passed, fingerprint: 753e53d868f0, first: agreed, ids: [ 1110 ] }
  EE-CHM-1111: { state: passed, fingerprint: e6d505bcbaf9, first: agreed, ids: [ 1111 ] }
  EE-CHM-1112: { state: passed, fingerprint: 3016ccc7a253, first: agreed, ids: [ 1112 ] }
  EE-CHM-1113: { state: passed, fingerprint: ad91478bd2c5, first: agreed, ids: [ 1113 ] }
  EE-CHM-1114: { state: passed, fingerprint: f2576f59ce75, first: agreed, ids: [ 1114 ] }
  EE-CHM-1115: { state: passed, fingerprint: 4584f857cff4, first: agreed, ids: [ 1115 ] }
  EE-CHM-1201: { state: passed, fingerprint: 706a7ec9f1b8, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-CHM-1204: { state: passed, fingerprint: 3129a8cc3e10, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-CHM-1207: { state: passed, fingerprint: 59921b8f3f95, first: agreed, ids: [ 1207, 1208, 1209 ] }
  EE-CHM-1210: { state: passed, fingerprint: 89019eac54c6, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-CHM-1213: { state: passed, fingerprint: fd08624d5255, first: agreed, ids: [ 1213 ] }
  EE-CHM-1214: { state: passed, fingerprint: 30bec97a3dca, first: agreed, ids: [ 1214 ] }
  EE-CHM-1215: { state: passed, fingerprint: 00038c58c3ce, first: agreed, ids: [ 1215 ] }
  EE-CHM-1301: { state: passed, fingerprint: 22dcf9600798, first: agreed, ids: [ 1301, 1302, 1303 ], caught: "double rounding prints 5.61 MeV for lithium-7, where the givens yield 5.60 MeV" }
  EE-CHM-1304: { state: passed, fingerprint: 12ba04d0d18f, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-CHM-1307: { state: passed, fingerprint: 6506d229ee20, first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-CHM-1310: { state: passed, fingerprint: bee9edcfe72b, first: agreed, ids: [ 1310 ] }
  EE-CHM-1311: { state: passed, fingerprint: 78391a908d6b, first: agreed, ids: [ 1311 ] }
  EE-CHM-1312: { state: passed, fingerprint: 93496dcf88ea, first: agreed, ids: [ 1312 ] }
  EE-CHM-1313: { state: passed, fingerprint: 62676f9b550e, first: agreed, ids: [ 1313 ] }
  EE-CHM-1401: { state: passed, fingerprint: 7504a2414dfa, first: agreed, ids: [ 1401 ] }
  EE-CHM-1402: { state: passed, fingerprint: 621dc6ff5e91, first: agreed, ids: [ 1402 ] }
  EE-CHM-1403: { state: passed, fingerprint: c7b76c26fc9e, first: agreed, ids: [ 1403 ] }
  EE-CHM-1404: { state: passed, fingerprint: c40267098c59, first: agreed, ids: [ 1404 ] }
  EE-CHM-1405: { state: passed, fingerprint: 870481d75c82, first: agreed, ids: [ 1405 ] }
