# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-GND-0101: { state: passed, fingerprint: 299565c05b5c, first: agreed, ids: [ 101 ] }
  ME-GND-0102: { state: passed, fingerprint: 7964ce4ad766, first: agreed, ids: [ 102 ] }
  ME-GND-0103: { state: passed, fingerprint: e6170ff729f1, first: agreed, ids: [ 103, 104, 105 ] }
  ME-GND-0106: { state: passed, fingerprint: 0071051f0fcd, first: agreed, ids: [ 106, 107, 108 ] }
  ME-GND-0109: { state: passed, fingerprint: f5332fc6c485, first: agreed, ids: [ 109 ] }
  ME-GND-0110: { state: passed, fingerprint: bbb6a431fa6d, first: agreed, ids: [ 110, 111, 112 ] }
  ME-GND-0113: { state: passed, fingerprint: c707a93d2d0c, first: agreed, ids: [ 113 ] }
  ME-GND-0114: { state: passed, fingerprint: e2a925e7b6d4, first: agreed, ids: [ 114 ] }
  ME-GND-0201: { state: passed, fingerprint: 4746d7ea2717, first: agreed, ids: [ 201 ] }
  ME-GND-0202: { state: passed, fingerprint: 48e907cb5d4c, first: agreed, ids: [ 202 ] }
  ME-GND-0203: { state: passed, fingerprint: 18fec3c185a9, first: agreed, ids: [ 203 ] }
  ME-GND-0204: { state: passed, fingerprint: 661094664ee4, first: agreed, ids: [ 204 ] }
  ME-GND-0205: { state: passed, fingerprint: 77bd724b9169, first: agreed, ids: [ 205, 206, 207 ] }
  ME-GND-0208: { state: passed, fingerprint: 3bcb68968592, first: agreed, ids: [ 208 ] }
  ME-GND-0209: { state: passed, fingerprint: 89dfa945aa34, first: agreed, ids: [ 209 ] }
  ME-GND-0210: { state: passed, fingerprint: 38db521959f4, first: agreed, ids: [ 210 ] }
  ME-GND-0301: { state: passed, fingerprint: 50082be40761, first: agreed, ids: [ 301 ] }
  ME-GND-0302: { state: passed, fingerprint: 65d9cbe1dac0, first: agreed, ids: [ 302 ] }
  ME-GND-0303: { state: passed, fingerprint: d61aa78172a6, first: agreed, ids: [ 303 ] }
  ME-GND-0304: { state: passed, fingerprint: 27c5e1884fb4, first: agreed, ids: [ 304 ] }
  ME-GND-0305: { state: passed, fingerprint: 46a3ccdd591b, first: agreed, ids: [ 305 ] }
  ME-GND-0306: { state: passed, fingerprint: eabf471ca7d6, first: agreed, ids: [ 306 ] }
  ME-GND-0307: { state: passed, fingerprint: 384ce01c6572, first: agreed, ids: [ 307 ] }
  ME-GND-0308: { state: passed, fingerprint: 488743a0b975, first: agreed, ids: [ 308 ] }
  ME-GND-0309: { state: passed, fingerprint: b91a7c8f4a87, first: agreed, ids: [ 309 ] }
  ME-GND-0401: { state: passed, fingerprint: 360846491d7d, first: agreed, ids: [ 401 ] }
  ME-GND-0402: { state: passed, fingerprint: 461d2bc0452d, first: agreed, ids: [ 402 ] }
  ME-GND-0403: { state: passed, fingerprint: fbbeab52b6fb, first: agreed, ids: [ 403, 404, 405 ] }
  ME-GND-0406: { state: passed, fingerprint: ca49db3aab62, first: agreed, ids: [ 406, 407, 408 ] }
  ME-GND-0409: { state: passed, fingerprint: 7e7b43655809, first: agreed, ids: [ 409, 410, 411 ] }
  ME-GND-0412: { state: passed, fingerprint: f7e4c8e175fd, first: agreed, ids: [ 412, 413, 414 ] }
  ME-GND-0415: { state: passed, fingerprint: 350908f3a9de, first: agreed, ids: [ 415 ] }
  ME-GND-0416: { state: passed, fingerprint: 5e56807d29df, first: agreed, ids: [ 416 ], caught: "The explanation says a neutral never stands in for a grounding wire, but it does at the service" }
  ME-GND-0501: { state: passed, fingerprint: 157a06a4215e, first: agreed, ids: [ 501 ] }
  ME-GND-0502: { state: passed, fingerprint: 34ff528ad501, first: agreed, ids: [ 502 ] }
  ME-GND-0503: { state: passed, fingerprint: 49f9d2460d5b, first: agreed, ids: [ 503 ] }
  ME-GND-0504: { state: passed, fingerprint: 4f10bd9f73e2, first: agreed, ids: [ 504 ] }
  ME-GND-0505: { state: passed, fingerprint: 34ec6caf80ea, first: agreed, ids: [ 505 ] }
  ME-GND-0506: { state: passed, fingerprint: 14a0bba3213f, first: agreed, ids: [ 506 ] }
  ME-GND-0507: { state: passed, fingerprint: e49a4154a32d, first: agreed, ids: [ 507 ] }
  ME-GND-0508: { state: passed, fingerprint: 9b9d6b9802bb, first: agreed, ids: [ 508, 509, 510 ] }
  ME-GND-0601: { state: passed, fingerprint: fa7e9fafa8cd, first: agreed, ids: [ 601 ] }
  ME-GND-0602: { state: passed, fingerprint: cd7339049d8b, first: agreed, ids: [ 602 ] }
  ME-GND-0603: { state: passed, fingerprint: 174ad16b9124, first: agreed, ids: [ 603 ], caught: The key is the only choice that is not a subpanel }
  ME-GND-0604: { state: passed, fingerprint: 3e2ad8c126ee, first: agreed, ids: [ 604 ] }
  ME-GND-0605: { state: passed, fingerprint: 9cf0d88a0a50, first: agreed, ids: [ 605 ] }
  ME-GND-0606: { state: passed, fingerprint: 208c4631a29e, first: agreed, ids: [ 606 ] }
  ME-GND-0607: { state: passed, fingerprint: 80221d93f4ec, first: agreed, ids: [ 607 ], caught: The key is the only choice that repeats the cabinet from the stem }
  ME-GND-0608: { state: passed, fingerprint: 7df3dd419556, first: agreed, ids: [ 608, 609, 610 ] }
  ME-GND-0701: { state: passed, fingerprint: b3531c31f7a7, first: agreed, ids: [ 701 ] }
  ME-GND-0702: { state: passed, fingerprint: 42b065b71feb, first: agreed, ids: [ 702 ] }
  ME-GND-0703: { state: passed, fingerprint: 17d62a5b1760, first: agreed, ids: [ 703 ] }
  ME-GND-0704: { state: passed, fingerprint: 54f800e21579, first: agreed, ids: [ 704 ] }
  ME-GND-0705: { state: passed, fingerprint: 25ab5a84cbb2, first: agreed, ids: [ 705 ] }
  ME-GND-0706: { state: passed, fingerprint: a492704bfb9a, first: agreed, ids: [ 706 ] }
  ME-GND-0707: { state: passed, fingerprint: 3311f3151d64, first: agreed, ids: [ 707 ] }
  ME-GND-0708: { state: passed, fingerprint: 6003dd02429e, first: agreed, ids: [ 708 ] }
  ME-GND-0709: { state: passed, fingerprint: ed2afca0c864, first: agreed, ids: [ 709 ] }
  ME-GND-0710: { state: passed, fingerprint: 4ddfb2473743, first: agreed, ids: [ 710 ] }
  ME-GND-0711: { state: passed, fingerprint: a9f0fb05aa92, first: agreed, ids: [ 711, 712, 713 ], caught: "The note about halving the lower reading does not give its number, and it is not a real mistake" }
  ME-GND-0801: { state: passed, fingerprint: fe1f896ec26c, first: agreed, ids: [ 801, 802, 803 ] }
  ME-GND-0804: { state: passed, fingerprint: 681131208be0, first: agreed, ids: [ 804 ], caught: "The explanation extends the rod rule to any pipe, but a water pipe needs the full table size" }
  ME-GND-0805: { state: passed, fingerprint: 0aaa3961c7c3, first: agreed, ids: [ 805 ] }
  ME-GND-0806: { state: passed, fingerprint: 2830c3db54c4, first: agreed, ids: [ 806 ] }
  ME-GND-0807: { state: passed, fingerprint: d2f0ec26b118, first: agreed, ids: [ 807 ] }
  ME-GND-0808: { state: disputed, fingerprint: 709eba0a4ac7, first: agreed, ids: [], caught: "Too trivial: the stem says one wire per clamp, which is the key" }
  ME-GND-0809: { state: passed, fingerprint: 86b0cf70f35d, first: agreed, ids: [ 809 ] }
  ME-GND-0901: { state: passed, fingerprint: eed54584b472, first: agreed, ids: [ 901 ] }
  ME-GND-0902: { state: passed, fingerprint: 3cc8a4068d4f, first: agreed, ids: [ 902 ] }
  ME-GND-0903: { state: passed, fingerprint: dc23dbeac991, first: agreed, ids: [ 903 ] }
  ME-GND-0904: { state: passed, fingerprint: 8161d7ecc78d, first: agreed, ids: [ 904 ] }
  ME-GND-0905: { state: passed, fingerprint: bcbb8c4ac2be, first: agreed, ids: [ 905 ], caught: "A note says a case is never tied to the neutral, but old range and dryer circuits allow it" }
  ME-GND-0906: { state: passed, fingerprint: 98d167df0b9d, first: agreed, ids: [ 906 ] }
  ME-GND-0907: { state: passed, fingerprint: 3b7b9ae66a35, first: agreed, ids: [ 907 ] }
  ME-GND-0908: { state: passed, fingerprint: 98a39de55a3d, first: agreed, ids: [ 908 ] }
  ME-GND-1001: { state: passed, fingerprint: 204a7169e0f6, first: agreed, ids: [ 1001 ] }
  ME-GND-1002: { state: passed, fingerprint: c9946f528088, first: agreed, ids: [ 1002, 1003, 1004 ] }
  ME-GND-1005: { state: passed, fingerprint: 22d79700a86e, first: agreed, ids: [ 1005, 1006, 1007 ] }
  ME-GND-1008: { state: passed, fingerprint: 9d6cf1cc7a68, first: agreed, ids: [ 1008 ] }
  ME-GND-1009: { state: passed, fingerprint: d98ec3043c97, first: agreed, ids: [ 1009 ] }
  ME-GND-1010: { state: passed, fingerprint: e35ef09f0b9c, first: agreed, ids: [ 1010, 1011, 1012 ] }
  ME-GND-1101: { state: passed, fingerprint: 28aaabad3981, first: agreed, ids: [ 1101 ], caught: The key is the only choice that repeats the word bond from the stem }
  ME-GND-1102: { state: passed, fingerprint: 097eb4863d71, first: agreed, ids: [ 1102 ] }
  ME-GND-1103: { state: passed, fingerprint: 6d31bc269c8c, first: agreed, ids: [ 1103 ] }
  ME-GND-1104: { state: passed, fingerprint: 99a3342df150, first: agreed, ids: [ 1104 ] }
  ME-GND-1105: { state: passed, fingerprint: 8834f813f242, first: agreed, ids: [ 1105 ] }
  ME-GND-1106: { state: passed, fingerprint: 2856fbe540f8, first: agreed, ids: [ 1106 ] }
  ME-GND-1107: { state: passed, fingerprint: 15b7238bdd8d, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-GND-1201: { state: passed, fingerprint: 9024aad2eb24, first: agreed, ids: [ 1201 ] }
  ME-GND-1202: { state: passed, fingerprint: f11644e43e70, first: agreed, ids: [ 1202 ] }
  ME-GND-1203: { state: disputed, fingerprint: 03f34c6a240b, first: agreed, ids: [], caught: "Same fact as 1202: both circuit wires must pass through the GFCI sensor" }
  ME-GND-1204: { state: passed, fingerprint: d9f45dec0381, first: agreed, ids: [ 1204, 1205, 1206 ] }
  ME-GND-1207: { state: passed, fingerprint: fa9498960c3c, first: agreed, ids: [ 1207 ] }
  ME-GND-1208: { state: passed, fingerprint: 742f2abcf5d2, first: agreed, ids: [ 1208 ] }
  ME-GND-1209: { state: passed, fingerprint: e0350111a95b, first: agreed, ids: [ 1209 ] }
  ME-GND-1301: { state: passed, fingerprint: 074ec93eea4a, first: agreed, ids: [ 1301 ] }
  ME-GND-1302: { state: passed, fingerprint: b5ebb0966b20, first: agreed, ids: [ 1302 ] }
  ME-GND-1303: { state: passed, fingerprint: 830b7f07b1e7, first: agreed, ids: [ 1303, 1304, 1305 ] }
  ME-GND-1306: { state: passed, fingerprint: 8ce2393f6d59, first: agreed, ids: [ 1306 ] }
  ME-GND-1307: { state: passed, fingerprint: 3761827693a3, first: agreed, ids: [ 1307 ] }
  ME-GND-1308: { state: passed, fingerprint: b0dd4545be97, first: agreed, ids: [ 1308 ], caught: The key is the only choice that is not a spike }
  ME-GND-1401: { state: passed, fingerprint: 2cfbd7c2646a, first: agreed, ids: [ 1401 ] }
  ME-GND-1402: { state: passed, fingerprint: 3a1de3043dda, first: agreed, ids: [ 1402 ] }
  ME-GND-1403: { state: passed, fingerprint: bc38059873f4, first: agreed, ids: [ 1403 ] }
  ME-GND-1404: { state: passed, fingerprint: 61118386dac4, first: agreed, ids: [ 1404 ] }
  ME-GND-1405: { state: passed, fingerprint: 79f0f2a7d34b, first: agreed, ids: [ 1405 ] }
  ME-GND-1406: { state: passed, fingerprint: 628970c3d1a5, first: agreed, ids: [ 1406, 1407, 1408 ] }
  ME-GND-1409: { state: passed, fingerprint: 04bcecb94a30, first: agreed, ids: [ 1409, 1410, 1411 ] }
