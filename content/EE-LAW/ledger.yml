# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  EE-LAW-0101: { state: passed, fingerprint: 017ebbc88f38, first: agreed, ids: [ 101 ] }
  EE-LAW-0102: { state: passed, fingerprint: 8b39a4d6bef8, first: agreed, ids: [ 102 ] }
  EE-LAW-0103: { state: passed, fingerprint: 95d445abd974, first: agreed, ids: [ 103 ] }
  EE-LAW-0104: { state: passed, fingerprint: 7726be6e36de, first: agreed, ids: [ 104 ] }
  EE-LAW-0105: { state: passed, fingerprint: 049ecf184032, first: agreed, ids: [ 105 ], caught: 'The key is the only choice worded "drawn", echoing the stem; the other three read "finished"' }
  EE-LAW-0106: { state: passed, fingerprint: affb85117350, first: agreed, ids: [ 106 ] }
  EE-LAW-0107: { state: passed, fingerprint: 529fd19d323b, first: agreed, ids: [ 107 ] }
  EE-LAW-0108: { state: passed, fingerprint: 21aefef7472b, first: agreed, ids: [ 108 ] }
  EE-LAW-0109: { state: passed, fingerprint: b2087b31b4a0, first: agreed, ids: [ 109 ] }
  EE-LAW-0110: { state: passed, fingerprint: f486d9120938, first: agreed, ids: [ 110 ] }
  EE-LAW-0201: { state: passed, fingerprint: 686cc6ec56e5, first: agreed, ids: [ 201, 202, 203 ] }
  EE-LAW-0204: { state: passed, fingerprint: 5dee81c58b84, first: agreed, ids: [ 204 ] }
  EE-LAW-0205: { state: passed, fingerprint: eda215461f05, first: agreed, ids: [ 205 ] }
  EE-LAW-0206: { state: passed, fingerprint: adc97e172a38, first: agreed, ids: [ 206 ] }
  EE-LAW-0207: { state: passed, fingerprint: 323e9c1ea3d7, first: agreed, ids: [ 207 ] }
  EE-LAW-0208: { state: passed, fingerprint: 968e02fad9f4, first: agreed, ids: [ 208 ] }
  EE-LAW-0209: { state: passed, fingerprint: 9ac1dea97cb0, first: agreed, ids: [ 209 ] }
  EE-LAW-0210: { state: passed, fingerprint: b503592f9d43, first: agreed, ids: [ 210 ] }
  EE-LAW-0211: { state: passed, fingerprint: 5094c9e5ed83, first: agreed, ids: [ 211 ] }
  EE-LAW-0301: { state: passed, fingerprint: 7f838fee361b, first: agreed, ids: [ 301 ] }
  EE-LAW-0302: { state: passed, fingerprint: 96447bea1a02, first: agreed, ids: [ 302 ], caught: 'A choice is garbled: "each other shift"' }
  EE-LAW-0303: { state: passed, fingerprint: fc77a546385f, first: agreed, ids: [ 303 ] }
  EE-LAW-0304: { state: passed, fingerprint: 4ed4fa2ad4e7, first: agreed, ids: [ 304 ] }
  EE-LAW-0305: { state: passed, fingerprint: 98c3bba0af06, first: agreed, ids: [ 305 ] }
  EE-LAW-0306: { state: passed, fingerprint: 4e36f8480b28, first: agreed, ids: [ 306 ] }
  EE-LAW-0307: { state: passed, fingerprint: 9153eac1ddfc, first: agreed, ids: [ 307 ] }
  EE-LAW-0308: { state: passed, fingerprint: f1f7b77751e6, first: agreed, ids: [ 308 ] }
  EE-LAW-0309: { state: passed, fingerprint: 970ff29915af, first: agreed, ids: [ 309 ] }
  EE-LAW-0401: { state: passed, fingerprint: 607452501d63, first: agreed, ids: [ 401 ] }
  EE-LAW-0402: { state: passed, fingerprint: d350a881e889, first: agreed, ids: [ 402 ] }
  EE-LAW-0403: { state: passed, fingerprint: ea8b2711925a, first: agreed, ids: [ 403 ], caught: Two notes tell invented stories about the terms of other bodies }
  EE-LAW-0404: { state: passed, fingerprint: 99bf87ff0b90, first: agreed, ids: [ 404 ] }
  EE-LAW-0405: { state: passed, fingerprint: 0374df049225, first: agreed, ids: [ 405 ] }
  EE-LAW-0406: { state: passed, fingerprint: 8d4f21283a74, first: agreed, ids: [ 406 ] }
  EE-LAW-0407: { state: passed, fingerprint: af9a2cc0b7d7, first: agreed, ids: [ 407 ] }
  EE-LAW-0408: { state: passed, fingerprint: 289de7db1bef, first: agreed, ids: [ 408 ] }
  EE-LAW-0409: { state: passed, fingerprint: 91d8eeea4a57, first: agreed, ids: [ 409 ] }
  EE-LAW-0501: { state: passed, fingerprint: 79293a98f4ce, first: agreed, ids: [ 501 ] }
  EE-LAW-0502: { state: passed, fingerprint: 1025a980d9b6, first: agreed, ids: [ 502 ] }
  EE-LAW-0503: { state: passed, fingerprint: 7db9af718809, first: agreed, ids: [ 503 ] }
  EE-LAW-0504: { state: passed, fingerprint: 00cc58383c6b, first: agreed, ids: [ 504 ] }
  EE-LAW-0505: { state: passed, fingerprint: 18ab933647f3, first: agreed, ids: [ 505 ] }
  EE-LAW-0506: { state: passed, fingerprint: 49d826ee25d0, first: agreed, ids: [ 506 ] }
  EE-LAW-0507: { state: passed, fingerprint: 16c01c639367, first: agreed, ids: [ 507 ] }
  EE-LAW-0601: { state: passed, fingerprint: 0857a19d66ac, first: agreed, ids: [ 601 ] }
  EE-LAW-0602: { state: passed, fingerprint: 8af59962e859, first: agreed, ids: [ 602 ] }
  EE-LAW-0603: { state: passed, fingerprint: cbff1ca87e90, first: agreed, ids: [ 603 ] }
  EE-LAW-0604: { state: passed, fingerprint: 8a807c205cc4, first: agreed, ids: [ 604 ] }
  EE-LAW-0605: { state: passed, fingerprint: 19f15d7901e1, first: agreed, ids: [ 605 ] }
  EE-LAW-0606: { state: passed, fingerprint: 3712fd2ad009, first: agreed, ids: [ 606 ] }
  EE-LAW-0607: { state: passed, fingerprint: e2265ca6f700, first: agreed, ids: [ 607 ] }
  EE-LAW-0608: { state: passed, fingerprint: a453f850af7d, first: agreed, ids: [ 608 ] }
  EE-LAW-0609: { state: passed, fingerprint: b27d8164b832, first: agreed, ids: [ 609 ] }
  EE-LAW-0610: { state: passed, fingerprint: cf6e4a09c4b3, first: agreed, ids: [ 610 ], caught: "A note says the cross-ownership ban does not reach supply, but Section 45 also names suppliers" }
  EE-LAW-0701: { state: passed, fingerprint: 0e6fcf461d77, first: agreed, ids: [ 701 ] }
  EE-LAW-0702: { state: passed, fingerprint: 653aa2dd7724, first: agreed, ids: [ 702 ] }
  EE-LAW-0703: { state: passed, fingerprint: 70abda9e6e6a, first: agreed, ids: [ 703 ] }
  EE-LAW-0704: { state: passed, fingerprint: a314fd941a18, first: agreed, ids: [ 704 ] }
  EE-LAW-0705: { state: passed, fingerprint: adf5d360d621, first: agreed, ids: [ 705 ] }
  EE-LAW-0706: { state: passed, fingerprint: 20c42539ab7f, first: agreed, ids: [ 706 ] }
  EE-LAW-0707: { state: passed, fingerprint: 8fa59574f373, first: agreed, ids: [ 707 ] }
  EE-LAW-0708: { state: passed, fingerprint: f7812485b824, first: agreed, ids: [ 708 ] }
  EE-LAW-0709: { state: passed, fingerprint: 2cdde2d23ffc, first: agreed, ids: [ 709 ] }
  EE-LAW-0801: { state: passed, fingerprint: 9b0d62c57f01, first: agreed, ids: [ 801 ], caught: The key is the only choice that echoes "renewable" in the stem }
  EE-LAW-0802: { state: passed, fingerprint: adac5803fe12, first: agreed, ids: [ 802 ] }
  EE-LAW-0803: { state: passed, fingerprint: "2874538e2963", first: agreed, ids: [ 803 ] }
  EE-LAW-0804: { state: passed, fingerprint: 5b105380323e, first: agreed, ids: [ 804 ] }
  EE-LAW-0805: { state: passed, fingerprint: 4109e178fa40, first: agreed, ids: [ 805 ] }
  EE-LAW-0806: { state: passed, fingerprint: cf222068a7d2, first: agreed, ids: [ 806 ], caught: "A note says wind cannot be held in reserve, but a curtailed wind farm can provide reserve" }
  EE-LAW-0807: { state: passed, fingerprint: 53fe3a7e760c, first: agreed, ids: [ 807 ] }
  EE-LAW-0808: { state: passed, fingerprint: fa0f59162cc5, first: agreed, ids: [ 808 ] }
  EE-LAW-0901: { state: passed, fingerprint: a918229edab7, first: agreed, ids: [ 901 ] }
  EE-LAW-0902: { state: passed, fingerprint: d61fab9b558d, first: agreed, ids: [ 902 ] }
  EE-LAW-0903: { state: passed, fingerprint: 882489b7dce1, first: agreed, ids: [ 903 ] }
  EE-LAW-0904: { state: passed, fingerprint: 138ffd3bf938, first: agreed, ids: [ 904 ] }
  EE-LAW-0905: { state: passed, fingerprint: 7213d8bb7d1a, first: agreed, ids: [ 905 ] }
  EE-LAW-0906: { state: passed, fingerprint: "289866163028", first: agreed, ids: [ 906 ] }
  EE-LAW-0907: { state: passed, fingerprint: f781e5f28640, first: agreed, ids: [ 907 ] }
  EE-LAW-0908: { state: passed, fingerprint: 23599dfe48bc, first: agreed, ids: [ 908 ] }
  EE-LAW-1001: { state: passed, fingerprint: c56483479f00, first: agreed, ids: [ 1001 ] }
  EE-LAW-1002: { state: passed, fingerprint: 8474245d278c, first: agreed, ids: [ 1002 ] }
  EE-LAW-1003: { state: passed, fingerprint: 3cce8f2483d0, first: agreed, ids: [ 1003, 1004, 1005 ] }
  EE-LAW-1006: { state: passed, fingerprint: 60bf039ef98b, first: agreed, ids: [ 1006 ] }
  EE-LAW-1007: { state: passed, fingerprint: ca43be3d9a32, first: agreed, ids: [ 1007 ] }
  EE-LAW-1008: { state: passed, fingerprint: 3a1e0748b303, first: agreed, ids: [ 1008 ] }
  EE-LAW-1009: { state: passed, fingerprint: 75935b785a0d, first: agreed, ids: [ 1009 ] }
  EE-LAW-1010: { state: passed, fingerprint: 0b58342fabc1, first: agreed, ids: [ 1010 ] }
  EE-LAW-1011: { state: passed, fingerprint: d8f55fddd656, first: agreed, ids: [ 1011 ] }
  EE-LAW-1101: { state: passed, fingerprint: cbcbb797e395, first: agreed, ids: [ 1101 ], caught: The Civil Code rule that contracts above 500 pesos appear in writing argues for a wrong choice and is not answered }
  EE-LAW-1102: { state: passed, fingerprint: 5142f5eff06b, first: agreed, ids: [ 1102 ] }
  EE-LAW-1103: { state: passed, fingerprint: 6b30d50e6d48, first: agreed, ids: [ 1103 ] }
  EE-LAW-1104: { state: passed, fingerprint: c42bc3fd2886, first: agreed, ids: [ 1104 ] }
  EE-LAW-1105: { state: passed, fingerprint: 565be47ffe41, first: agreed, ids: [ 1105 ] }
  EE-LAW-1106: { state: passed, fingerprint: 6e2959dd9e19, first: agreed, ids: [ 1106 ] }
  EE-LAW-1107: { state: passed, fingerprint: 0bc5e5357246, first: agreed, ids: [ 1107 ] }
  EE-LAW-1108: { state: passed, fingerprint: 2b2429dc5d91, first: agreed, ids: [ 1108 ] }
  EE-LAW-1201: { state: passed, fingerprint: e956c3f366bd, first: agreed, ids: [ 1201 ] }
  EE-LAW-1202: { state: passed, fingerprint: 58f102945c3a, first: agreed, ids: [ 1202 ] }
  EE-LAW-1203: { state: passed, fingerprint: 7dce45faa3bb, first: agreed, ids: [ 1203 ] }
  EE-LAW-1204: { state: passed, fingerprint: d307bf8dd716, first: agreed, ids: [ 1204 ] }
  EE-LAW-1205: { state: passed, fingerprint: 7455aeff1f3b, first: agreed, ids: [ 1205 ] }
  EE-LAW-1206: { state: passed, fingerprint: c41b7dfff746, first: agreed, ids: [ 1206 ] }
  EE-LAW-1207: { state: passed, fingerprint: 568d8fd292ce, first: agreed, ids: [ 1207 ] }
  EE-LAW-1208: { state: passed, fingerprint: 137d0dea1433, first: agreed, ids: [ 1208 ], caught: "The gloss on the key restates the stem, and the other glosses rule themselves out" }
  EE-LAW-1301: { state: passed, fingerprint: 137d174a372f, first: agreed, ids: [ 1301 ] }
  EE-LAW-1302: { state: passed, fingerprint: 1f5aac1f5e27, first: agreed, ids: [ 1302 ] }
  EE-LAW-1303: { state: passed, fingerprint: 3baf8ae35fa7, first: agreed, ids: [ 1303 ] }
  EE-LAW-1304: { state: passed, fingerprint: 0ed6a0283dfb, first: agreed, ids: [ 1304, 1305, 1306 ] }
  EE-LAW-1307: { state: passed, fingerprint: "898254297905", first: agreed, ids: [ 1307, 1308, 1309 ] }
  EE-LAW-1310: { state: passed, fingerprint: e85f654a2533, first: agreed, ids: [ 1310 ] }
  EE-LAW-1311: { state: passed, fingerprint: 56d24ba83ed1, first: agreed, ids: [ 1311 ] }
  EE-LAW-1312: { state: passed, fingerprint: "657418187571", first: agreed, ids: [ 1312 ], caught: The key repeats the name of the contract in the stem }
  EE-LAW-1313: { state: passed, fingerprint: 312c8daed745, first: agreed, ids: [ 1313 ] }
  EE-LAW-1401: { state: passed, fingerprint: e3417464038b, first: agreed, ids: [ 1401 ] }
  EE-LAW-1402: { state: passed, fingerprint: 2b8541b50543, first: agreed, ids: [ 1402 ] }
  EE-LAW-1403: { state: disputed, fingerprint: 3b51479a8e1f, first: agreed, ids: [], caught: "Still trivial: the key restates the stem and is the only true report" }
  EE-LAW-1404: { state: passed, fingerprint: 836b9fe21c02, first: agreed, ids: [ 1404 ], caught: The key is the only cautious choice among three strawmen }
  EE-LAW-1405: { state: passed, fingerprint: 47f8155090e2, first: agreed, ids: [ 1405 ] }
  EE-LAW-1406: { state: passed, fingerprint: 97462884e31d, first: agreed, ids: [ 1406 ] }
  EE-LAW-1407: { state: disputed, fingerprint: 2bf61476cd5e, first: agreed, ids: [], caught: "Too trivial: three choices pay the bribe" }
  EE-LAW-1501: { state: passed, fingerprint: 7019495f4d22, first: agreed, ids: [ 1501 ] }
  EE-LAW-1502: { state: passed, fingerprint: e96e1216e6ea, first: agreed, ids: [ 1502 ] }
  EE-LAW-1503: { state: passed, fingerprint: 7c30063ebde2, first: agreed, ids: [ 1503 ], caught: The key is the only choice that does not begin with "Accept" }
  EE-LAW-1504: { state: passed, fingerprint: 401f7cc6f2da, first: agreed, ids: [ 1504 ], caught: "The wrong choices label themselves secret, internal or unreleased" }
  EE-LAW-1505: { state: passed, fingerprint: f3a7db8c87b9, first: agreed, ids: [ 1505 ] }
  EE-LAW-1506: { state: disputed, fingerprint: d4e973362c5e, first: agreed, ids: [], caught: "Three strawmen, and the same duty of a truthful report as 1403" }
  EE-LAW-1507: { state: passed, fingerprint: 5224826cca40, first: agreed, ids: [ 1507 ] }
  EE-LAW-1508: { state: passed, fingerprint: 9d94e9c6760a, first: agreed, ids: [ 1508 ] }
