# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-ALG-0101: { state: passed, fingerprint: 157af1de9388, first: agreed, ids: [ 101, 102, 103 ] }
  EE-ALG-0104: { state: passed, fingerprint: 4ece1ff949a4, first: agreed, ids: [ 104, 105, 106 ] }
  EE-ALG-0107: { state: passed, fingerprint: 594ef97b9951, first: agreed, ids: [ 107, 108, 109 ] }
  EE-ALG-0110: { state: passed, fingerprint: 68e633e4f2e7, first: agreed, ids: [ 110, 111, 112 ] }
  EE-ALG-0113: { state: passed, fingerprint: 24b3834af49c, first: agreed, ids: [ 113, 114, 115 ] }
  EE-ALG-0116: { state: passed, fingerprint: 5e773570972a, first: agreed, ids: [ 116 ] }
  EE-ALG-0117: { state: passed, fingerprint: e85592c1ce23, first: agreed, ids: [ 117 ] }
  EE-ALG-0118: { state: passed, fingerprint: 45d1536df42b, first: agreed, ids: [ 118 ] }
  EE-ALG-0201: { state: passed, fingerprint: 8950b827c87c, first: agreed, ids: [ 201, 202, 203 ] }
  EE-ALG-0204: { state: passed, fingerprint: f8e01d6564cc, first: agreed, ids: [ 204, 205, 206 ] }
  EE-ALG-0207: { state: passed, fingerprint: 42c5a714fcd9, first: agreed, ids: [ 207, 208, 209 ] }
  EE-ALG-0210: { state: passed, fingerprint: 1ea49fd58960, first: agreed, ids: [ 210, 211, 212 ] }
  EE-ALG-0213: { state: passed, fingerprint: 4999c8ce3574, first: agreed, ids: [ 213 ] }
  EE-ALG-0214: { state: passed, fingerprint: 8dd9b38ed34e, first: agreed, ids: [ 214 ] }
  EE-ALG-0215: { state: passed, fingerprint: 661b5a3cc672, first: agreed, ids: [ 215 ] }
  EE-ALG-0216: { state: passed, fingerprint: 1cfb508b4937, first: agreed, ids: [ 216 ] }
  EE-ALG-0217: { state: passed, fingerprint: 37d72c005821, first: agreed, ids: [ 217 ] }
  EE-ALG-0301: { state: passed, fingerprint: f676f74c7cf2, first: agreed, ids: [ 301, 302, 303 ] }
  EE-ALG-0304: { state: passed, fingerprint: a8bc07370d7f, first: agreed, ids: [ 304, 305, 306 ] }
  EE-ALG-0307: { state: passed, fingerprint: 6a6fc8cb879f, first: agreed, ids: [ 307, 308, 309 ] }
  EE-ALG-0310: { state: passed, fingerprint: ed5bcc7f5ff0, first: agreed, ids: [ 310, 311, 312 ] }
  EE-ALG-0313: { state: passed, fingerprint: fb1c92051802, first: agreed, ids: [ 313, 314, 315 ] }
  EE-ALG-0316: { state: passed, fingerprint: 4a3ec2529efb, first: agreed, ids: [ 316 ] }
  EE-ALG-0317: { state: passed, fingerprint: a23964aa70ae, first: agreed, ids: [ 317 ] }
  EE-ALG-0318: { state: passed, fingerprint: ed40807da396, first: agreed, ids: [ 318 ] }
  EE-ALG-0401: { state: passed, fingerprint: 8a1997729286, first: agreed, ids: [ 401, 402, 403 ] }
  EE-ALG-0404: { state: passed, fingerprint: 0c6ee08cb30d, first: agreed, ids: [ 404, 405, 406 ] }
  EE-ALG-0407: { state: passed, fingerprint: cb33b9d342ee, first: agreed, ids: [ 407, 408, 409 ] }
  EE-ALG-0410: { state: passed, fingerprint: c2b3aa2d0286, first: agreed, ids: [ 410, 411, 412 ] }
  EE-ALG-0413: { state: passed, fingerprint: cbcaf5705282, first: agreed, ids: [ 413 ] }
  EE-ALG-0414: { state: passed, fingerprint: ec0dfffd23fc, first: agreed, ids: [ 414 ] }
  EE-ALG-0415: { state: passed, fingerprint: dcd2415c1ad1, first: agreed, ids: [ 415 ] }
  EE-ALG-0416: { state: passed, fingerprint: b92563d32fb7, first: agreed, ids: [ 416 ] }
  EE-ALG-0501: { state: passed, fingerprint: 7da2f02b1ac8, first: agreed, ids: [ 501, 502, 503 ] }
  EE-ALG-0504: { state: passed, fingerprint: 73938c22b3f6, first: agreed, ids: [ 504, 505, 506 ] }
  EE-ALG-0507: { state: passed, fingerprint: 9e9d21738ff3, first: agreed, ids: [ 507, 508, 509 ] }
  EE-ALG-0510: { state: passed, fingerprint: a9c55466b4c9, first: agreed, ids: [ 510, 511, 512 ] }
  EE-ALG-0513: { state: passed, fingerprint: "5578697299e8", first: agreed, ids: [ 513, 514, 515 ] }
  EE-ALG-0516: { state: passed, fingerprint: 54d825758fb1, first: agreed, ids: [ 516 ] }
  EE-ALG-0517: { state: passed, fingerprint: 1eaaac3a1583, first: agreed, ids: [ 517 ] }
  EE-ALG-0518: { state: passed, fingerprint: 0af65621b210, first: agreed, ids: [ 518 ] }
  EE-ALG-0601: { state: passed, fingerprint: 5b52f559e335, first: agreed, ids: [ 601, 602, 603 ] }
  EE-ALG-0604: { state: passed, fingerprint: c71799f61777, first: agreed, ids: [ 604, 605, 606 ] }
  EE-ALG-0607: { state: passed, fingerprint: 4f4279c5cbd4, first: agreed, ids: [ 607, 608, 609 ] }
  EE-ALG-0610: { state: passed, fingerprint: 2f93afbc7b2c, first: agreed, ids: [ 610, 611, 612 ] }
  EE-ALG-0613: { state: passed, fingerprint: 8092dbd4dda4, first: agreed, ids: [ 613, 614, 615 ] }
  EE-ALG-0616: { state: passed, fingerprint: 6f8636454f8a, first: agreed, ids: [ 616, 617, 618 ] }
  EE-ALG-0619: { state: passed, fingerprint: e9727c46df7f, first: agreed, ids: [ 619 ] }
  EE-ALG-0620: { state: passed, fingerprint: 9d0993718407, first: agreed, ids: [ 620 ] }
  EE-ALG-0701: { state: passed, fingerprint: 0c810dc789f8, first: agreed, ids: [ 701, 702, 703 ] }
  EE-ALG-0704: { state: passed, fingerprint: e573517698cd, first: agreed, ids: [ 704, 705, 706 ] }
  EE-ALG-0707: { state: passed, fingerprint: b212d0b28992, first: agreed, ids: [ 707, 708, 709 ] }
  EE-ALG-0710: { state: passed, fingerprint: 836b45daa954, first: agreed, ids: [ 710, 711, 712 ] }
  EE-ALG-0713: { state: passed, fingerprint: 03df50c97efb, first: agreed, ids: [ 713, 714, 715 ] }
  EE-ALG-0716: { state: passed, fingerprint: 063d3520d8a7, first: agreed, ids: [ 716, 717, 718 ] }
  EE-ALG-0719: { state: passed, fingerprint: 1e21b2c1813d, first: agreed, ids: [ 719, 720, 721 ] }
  EE-ALG-0722: { state: passed, fingerprint: 100f6a613605, first: agreed, ids: [ 722 ] }
  EE-ALG-0801: { state: passed, fingerprint: bf1faa586ba8, first: agreed, ids: [ 801, 802, 803 ] }
  EE-ALG-0804: { state: passed, fingerprint: 392b084f6bc4, first: agreed, ids: [ 804, 805, 806 ] }
  EE-ALG-0807: { state: passed, fingerprint: 3d6e72bd9500, first: agreed, ids: [ 807, 808, 809 ] }
  EE-ALG-0810: { state: passed, fingerprint: 7d48e803f67e, first: agreed, ids: [ 810 ] }
  EE-ALG-0811: { state: passed, fingerprint: 70fcf35296f8, first: agreed, ids: [ 811 ] }
  EE-ALG-0901: { state: passed, fingerprint: 0a4b47e2c197, first: agreed, ids: [ 901, 902, 903 ] }
  EE-ALG-0904: { state: passed, fingerprint: 83be3a91d284, first: agreed, ids: [ 904, 905, 906 ], caught: the note on full layers gives its number only after a rounding up that it does not state }
  EE-ALG-0907: { state: passed, fingerprint: 11379a76f2d3, first: agreed, ids: [ 907, 908, 909 ] }
  EE-ALG-0910: { state: passed, fingerprint: bbf2ff70c9ff, first: agreed, ids: [ 910, 911, 912 ] }
  EE-ALG-0913: { state: passed, fingerprint: 13f78ae6907b, first: agreed, ids: [ 913, 914, 915 ] }
  EE-ALG-0916: { state: passed, fingerprint: 40ba57d91987, first: agreed, ids: [ 916 ], caught: the working skips the subtraction and never reaches the key }
  EE-ALG-0917: { state: passed, fingerprint: d11ae555441b, first: agreed, ids: [ 917 ] }
  EE-ALG-1001: { state: passed, fingerprint: be607672090a, first: agreed, ids: [ 1001, 1002, 1003 ] }
  EE-ALG-1004: { state: passed, fingerprint: 679cbab6fd48, first: agreed, ids: [ 1004, 1005, 1006 ] }
  EE-ALG-1007: { state: passed, fingerprint: 93fbaaf215b1, first: agreed, ids: [ 1007, 1008, 1009 ] }
  EE-ALG-1010: { state: passed, fingerprint: 00c2e3e08730, first: agreed, ids: [ 1010, 1011, 1012 ] }
  EE-ALG-1013: { state: passed, fingerprint: 22424c412985, first: agreed, ids: [ 1013, 1014, 1015 ] }
  EE-ALG-1016: { state: passed, fingerprint: 0b599b46f5a4, first: agreed, ids: [ 1016 ], caught: "the key includes x = 3/2, where the ratio is 0, which many texts bar from a geometric progression" }
  EE-ALG-1017: { state: passed, fingerprint: da63315229e5, first: agreed, ids: [ 1017 ] }
  EE-ALG-1101: { state: passed, fingerprint: 43d526423203, first: agreed, ids: [ 1101, 1102, 1103 ] }
  EE-ALG-1104: { state: passed, fingerprint: fbe91cec2939, first: agreed, ids: [ 1104, 1105, 1106 ], caught: "a note uses n, which neither the stem nor the working defines" }
  EE-ALG-1107: { state: passed, fingerprint: c5f828fc7bf9, first: agreed, ids: [ 1107, 1108, 1109 ] }
  EE-ALG-1110: { state: passed, fingerprint: 686acf2a2d41, first: agreed, ids: [ 1110, 1111, 1112 ] }
  EE-ALG-1113: { state: passed, fingerprint: 7dce30cdd640, first: agreed, ids: [ 1113 ] }
  EE-ALG-1114: { state: passed, fingerprint: b75201ddcc7a, first: agreed, ids: [ 1114 ] }
  EE-ALG-1201: { state: passed, fingerprint: c66e7bbb2815, first: agreed, ids: [ 1201, 1202, 1203 ] }
  EE-ALG-1204: { state: passed, fingerprint: e7a97cc03e0c, first: agreed, ids: [ 1204, 1205, 1206 ] }
  EE-ALG-1207: { state: passed, fingerprint: 6193c5d62e9d, first: agreed, ids: [ 1207, 1208, 1209 ], caught: "the last line prints the same fraction twice, and in one case two wrong choices lose the given determinant as denominator" }
  EE-ALG-1210: { state: passed, fingerprint: 59a817d05dac, first: agreed, ids: [ 1210, 1211, 1212 ] }
  EE-ALG-1213: { state: passed, fingerprint: bc3efafe4be4, first: agreed, ids: [ 1213, 1214, 1215 ] }
  EE-ALG-1216: { state: passed, fingerprint: dd4fbce6aa00, first: agreed, ids: [ 1216, 1217, 1218 ] }
  EE-ALG-1219: { state: passed, fingerprint: 289483d3e728, first: agreed, ids: [ 1219 ] }
  EE-ALG-1220: { state: passed, fingerprint: cf1ce6b9fc2f, first: agreed, ids: [ 1220 ] }
  EE-ALG-1221: { state: passed, fingerprint: 2f5fc53b15d5, first: agreed, ids: [ 1221 ] }
  EE-ALG-1222: { state: passed, fingerprint: 060bd43a1dc1, first: agreed, ids: [ 1222 ] }
  EE-ALG-1223: { state: passed, fingerprint: 6ddcef3bfee4, first: agreed, ids: [ 1223 ] }
  EE-ALG-1301: { state: passed, fingerprint: c595191c71d3, first: agreed, ids: [ 1301, 1302, 1303 ] }
  EE-ALG-1304: { state: passed, fingerprint: a93bca17c735, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-ALG-1307: { state: passed, fingerprint: c2b9d4ea0203, first: agreed, ids: [ 1307, 1308, 1309 ], caught: "the third-quadrant note gives an angle above 180°, not the negative angle printed" }
  EE-ALG-1310: { state: passed, fingerprint: c695a93a5882, first: agreed, ids: [ 1310, 1311, 1312 ] }
  EE-ALG-1313: { state: passed, fingerprint: de7f0ba7d01c, first: agreed, ids: [ 1313, 1314, 1315 ] }
  EE-ALG-1316: { state: passed, fingerprint: da3bf91e05b6, first: agreed, ids: [ 1316 ] }
  EE-ALG-1317: { state: passed, fingerprint: 4b1adb105b20, first: agreed, ids: [ 1317 ] }
  EE-ALG-1318: { state: passed, fingerprint: 6c496467923a, first: agreed, ids: [ 1318 ] }
  EE-ALG-1401: { state: passed, fingerprint: cbf8704fd595, first: agreed, ids: [ 1401, 1402, 1403 ] }
  EE-ALG-1404: { state: passed, fingerprint: 5a5b08dc5017, first: agreed, ids: [ 1404, 1405, 1406 ], caught: "spacing cube roots 90° apart is an invented mistake, and in one case its number is really the undivided angle" }
  EE-ALG-1407: { state: passed, fingerprint: 7df9603fe90c, first: agreed, ids: [ 1407, 1408, 1409 ] }
  EE-ALG-1410: { state: passed, fingerprint: 2787bae77bdb, first: agreed, ids: [ 1410, 1411, 1412 ] }
  EE-ALG-1413: { state: passed, fingerprint: 0b39afbed0e1, first: agreed, ids: [ 1413 ] }
  EE-ALG-1414: { state: passed, fingerprint: 2d09b39453d8, first: agreed, ids: [ 1414 ] }
  EE-ALG-1415: { state: passed, fingerprint: 3fdf8f71cdb1, first: agreed, ids: [ 1415 ] }
