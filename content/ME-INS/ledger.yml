# Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.

retired: []
problems:
  ME-INS-0101: { state: passed, fingerprint: 0befdb3b3704, first: agreed, ids: [ 101 ] }
  ME-INS-0102: { state: passed, fingerprint: 6e4f73296462, first: agreed, ids: [ 102 ], caught: '"A voltmeter has millions of ohms" is too broad; many analog ones have far less' }
  ME-INS-0103: { state: passed, fingerprint: 0b35b897df73, first: agreed, ids: [ 103 ] }
  ME-INS-0104: { state: passed, fingerprint: 7c67aede8861, first: agreed, ids: [ 104 ] }
  ME-INS-0105: { state: passed, fingerprint: 53c92159980c, first: agreed, ids: [ 105 ] }
  ME-INS-0106: { state: passed, fingerprint: 5f66d9f6685d, first: agreed, ids: [ 106 ] }
  ME-INS-0107: { state: passed, fingerprint: 3c73fa976ddf, first: agreed, ids: [ 107 ] }
  ME-INS-0108: { state: passed, fingerprint: ed0f874f9d5c, first: agreed, ids: [ 108 ] }
  ME-INS-0201: { state: passed, fingerprint: 84f1c8d9c321, first: agreed, ids: [ 201, 202, 203 ], caught: in the third case the key is the only standard supply voltage }
  ME-INS-0204: { state: passed, fingerprint: 53a3598e184a, first: agreed, ids: [ 204, 205, 206 ] }
  ME-INS-0207: { state: passed, fingerprint: d1c3f50aa638, first: agreed, ids: [ 207, 208, 209 ] }
  ME-INS-0210: { state: passed, fingerprint: 9e3d6d69fa91, first: agreed, ids: [ 210, 211, 212 ] }
  ME-INS-0213: { state: passed, fingerprint: 15a532f5dc43, first: agreed, ids: [ 213, 214, 215 ] }
  ME-INS-0219: { state: passed, fingerprint: 0bc2eeec9e86, first: agreed, ids: [ 219, 220, 221 ] }
  ME-INS-0222: { state: disputed, fingerprint: 40a6a769c1d0, first: agreed, ids: [], caught: "padding: the four-terminal principle of 713 with other nouns" }
  ME-INS-0301: { state: passed, fingerprint: f5fa94c161a1, first: agreed, ids: [ 301, 302, 303 ] }
  ME-INS-0304: { state: passed, fingerprint: ee379a50b657, first: agreed, ids: [ 304 ] }
  ME-INS-0305: { state: passed, fingerprint: 975d16c83aa7, first: agreed, ids: [ 305 ] }
  ME-INS-0306: { state: passed, fingerprint: 737358cfc8c3, first: agreed, ids: [ 306 ] }
  ME-INS-0307: { state: passed, fingerprint: 97da58fcb861, first: agreed, ids: [ 307 ] }
  ME-INS-0308: { state: passed, fingerprint: b3156ef70486, first: agreed, ids: [ 308 ] }
  ME-INS-0309: { state: passed, fingerprint: fe77cd025832, first: agreed, ids: [ 309 ] }
  ME-INS-0310: { state: passed, fingerprint: 10cf664196c6, first: agreed, ids: [ 310 ] }
  ME-INS-0311: { state: passed, fingerprint: 05376ff6bb54, first: agreed, ids: [ 311 ] }
  ME-INS-0313: { state: passed, fingerprint: 18df25490557, first: agreed, ids: [ 313 ] }
  ME-INS-0401: { state: passed, fingerprint: 4f0c26149cd3, first: agreed, ids: [ 401, 402, 403 ] }
  ME-INS-0404: { state: passed, fingerprint: d85db693b514, first: agreed, ids: [ 404 ] }
  ME-INS-0405: { state: passed, fingerprint: 6e8bf7b3ce03, first: agreed, ids: [ 405 ] }
  ME-INS-0406: { state: passed, fingerprint: 82055d09d0bf, first: agreed, ids: [ 406 ] }
  ME-INS-0407: { state: passed, fingerprint: "2697013111e7", first: agreed, ids: [ 407 ] }
  ME-INS-0408: { state: passed, fingerprint: 6faeb9890c07, first: agreed, ids: [ 408 ] }
  ME-INS-0409: { state: passed, fingerprint: 15aa4442b5e2, first: agreed, ids: [ 409 ] }
  ME-INS-0410: { state: passed, fingerprint: eb47b8e2b6c1, first: agreed, ids: [ 410 ] }
  ME-INS-0411: { state: passed, fingerprint: 3752f9212be3, first: agreed, ids: [ 411 ] }
  ME-INS-0412: { state: passed, fingerprint: 5c433cce643d, first: agreed, ids: [ 412 ] }
  ME-INS-0501: { state: passed, fingerprint: c762d25a5c5f, first: agreed, ids: [ 501 ] }
  ME-INS-0505: { state: passed, fingerprint: 4a70b5fab4b7, first: agreed, ids: [ 505, 506, 507 ] }
  ME-INS-0508: { state: passed, fingerprint: b7e9821aac53, first: agreed, ids: [ 508, 509, 510 ] }
  ME-INS-0511: { state: passed, fingerprint: 6f9a0d3fcc99, first: agreed, ids: [ 511 ], caught: the key is the longest choice and the only one with two causes }
  ME-INS-0512: { state: passed, fingerprint: 4cdafbca5075, first: agreed, ids: [ 512 ] }
  ME-INS-0601: { state: passed, fingerprint: eb0da3c32ed4, first: agreed, ids: [ 601, 602, 603 ] }
  ME-INS-0604: { state: passed, fingerprint: 5200bcbee0ba, first: agreed, ids: [ 604, 605, 606 ] }
  ME-INS-0607: { state: passed, fingerprint: 8dace6ccd771, first: agreed, ids: [ 607, 608, 609 ] }
  ME-INS-0610: { state: passed, fingerprint: b7d5a3a2a44a, first: agreed, ids: [ 610 ], caught: isolation is given without lockout or a test for voltage }
  ME-INS-0611: { state: passed, fingerprint: 6593850cb89c, first: agreed, ids: [ 611 ] }
  ME-INS-0612: { state: disputed, fingerprint: 9eef2551a3d5, first: agreed, ids: [], caught: "padding: the same rule as 618, with three weak wrong choices" }
  ME-INS-0613: { state: passed, fingerprint: 6b646290d16a, first: agreed, ids: [ 613 ] }
  ME-INS-0614: { state: passed, fingerprint: 314d2755fed3, first: agreed, ids: [ 614 ] }
  ME-INS-0615: { state: passed, fingerprint: 3c37eae09091, first: agreed, ids: [ 615 ], caught: '"Four like feeders" and "looked into" are hard for a second-language reader' }
  ME-INS-0616: { state: passed, fingerprint: 2acc9b98e282, first: agreed, ids: [ 616 ] }
  ME-INS-0617: { state: passed, fingerprint: 2aafed9d117f, first: agreed, ids: [ 617 ] }
  ME-INS-0618: { state: passed, fingerprint: cc158c58316d, first: agreed, ids: [ 618 ], caught: the neutral is lifted with no lockout or test for voltage }
  ME-INS-0619: { state: passed, fingerprint: 141532cb1a61, first: agreed, ids: [ 619 ] }
  ME-INS-0701: { state: passed, fingerprint: 56c567d722ba, first: agreed, ids: [ 701, 702, 703 ] }
  ME-INS-0704: { state: passed, fingerprint: 9794a388c402, first: agreed, ids: [ 704, 705, 706 ] }
  ME-INS-0707: { state: passed, fingerprint: a21fd9e120d6, first: agreed, ids: [ 707 ] }
  ME-INS-0708: { state: passed, fingerprint: d3af55c746af, first: agreed, ids: [ 708 ] }
  ME-INS-0709: { state: passed, fingerprint: 475d01a64193, first: agreed, ids: [ 709 ] }
  ME-INS-0710: { state: passed, fingerprint: 079d937e967e, first: agreed, ids: [ 710 ] }
  ME-INS-0711: { state: passed, fingerprint: 843caee4441d, first: agreed, ids: [ 711 ] }
  ME-INS-0712: { state: passed, fingerprint: dcd26e00c042, first: agreed, ids: [ 712 ] }
  ME-INS-0713: { state: passed, fingerprint: 85317af089bf, first: agreed, ids: [ 713 ] }
  ME-INS-0714: { state: passed, fingerprint: d094134a0c85, first: agreed, ids: [ 714 ] }
  ME-INS-0801: { state: passed, fingerprint: 0d9cf86212c0, first: agreed, ids: [ 801, 802, 803 ] }
  ME-INS-0804: { state: passed, fingerprint: de962cf5f5ab, first: agreed, ids: [ 804 ] }
  ME-INS-0805: { state: passed, fingerprint: 16128debc7dd, first: agreed, ids: [ 805 ] }
  ME-INS-0806: { state: passed, fingerprint: b146b47d8f35, first: agreed, ids: [ 806 ] }
  ME-INS-0807: { state: passed, fingerprint: e610ad4f2bd5, first: agreed, ids: [ 807 ] }
  ME-INS-0808: { state: passed, fingerprint: 86f8eda785f7, first: agreed, ids: [ 808 ] }
  ME-INS-0809: { state: passed, fingerprint: dfd38571bd9e, first: agreed, ids: [ 809 ] }
  ME-INS-0810: { state: passed, fingerprint: "18206431e850", first: agreed, ids: [ 810 ] }
  ME-INS-0811: { state: passed, fingerprint: 7497fff43dc1, first: agreed, ids: [ 811 ], caught: 'the key rests on "dress", a word that a second-language reader will not know' }
  ME-INS-0812: { state: passed, fingerprint: d0e262700dc9, first: agreed, ids: [ 812 ], caught: the key is the only choice named as a cable product }
  ME-INS-0813: { state: passed, fingerprint: 31e90abd4657, first: agreed, ids: [ 813 ] }
  ME-INS-0814: { state: passed, fingerprint: b023806294fd, first: agreed, ids: [ 814 ] }
  ME-INS-0815: { state: passed, fingerprint: 3728f2cb8918, first: agreed, ids: [ 815 ] }
  ME-INS-0901: { state: passed, fingerprint: 6261f82c21cc, first: agreed, ids: [ 901, 902, 903 ] }
  ME-INS-0904: { state: passed, fingerprint: 77c5b122d76a, first: agreed, ids: [ 904, 905, 906 ] }
  ME-INS-0907: { state: passed, fingerprint: b42099634502, first: agreed, ids: [ 907 ] }
  ME-INS-0908: { state: passed, fingerprint: 1f0f78f3f97a, first: agreed, ids: [ 908 ] }
  ME-INS-0909: { state: passed, fingerprint: 1095d6a2fa36, first: agreed, ids: [ 909 ] }
  ME-INS-0910: { state: passed, fingerprint: 30bbeba72189, first: agreed, ids: [ 910 ] }
  ME-INS-0911: { state: passed, fingerprint: 19e0d7265776, first: agreed, ids: [ 911 ] }
  ME-INS-0913: { state: passed, fingerprint: a25572b41968, first: agreed, ids: [ 913 ] }
  ME-INS-0914: { state: passed, fingerprint: edc96fdcf4c0, first: agreed, ids: [ 914 ], caught: "the key is the only careful choice, against three reckless ones" }
  ME-INS-1001: { state: passed, fingerprint: 2a328c06f808, first: agreed, ids: [ 1001 ] }
  ME-INS-1002: { state: passed, fingerprint: 59c4b0d0ac37, first: agreed, ids: [ 1002 ] }
  ME-INS-1003: { state: passed, fingerprint: 96136b4a2271, first: agreed, ids: [ 1003 ] }
  ME-INS-1004: { state: passed, fingerprint: 72336460d352, first: agreed, ids: [ 1004 ] }
  ME-INS-1005: { state: passed, fingerprint: a53db191eae3, first: agreed, ids: [ 1005 ] }
  ME-INS-1006: { state: disputed, fingerprint: 426e3a284ecc, first: agreed, ids: [], caught: "too trivial, and the key repeats the size given in the stem" }
  ME-INS-1007: { state: passed, fingerprint: 67299eb8475c, first: agreed, ids: [ 1007 ] }
  ME-INS-1008: { state: passed, fingerprint: e690ef68db5d, first: agreed, ids: [ 1008 ] }
  ME-INS-1009: { state: passed, fingerprint: 1a07af8d173f, first: agreed, ids: [ 1009 ] }
  ME-INS-1010: { state: passed, fingerprint: 0379b20fbbec, first: agreed, ids: [ 1010 ] }
  ME-INS-1101: { state: passed, fingerprint: 6b03a34fe244, first: agreed, ids: [ 1101, 1102, 1103 ] }
  ME-INS-1104: { state: passed, fingerprint: d9367107a96e, first: agreed, ids: [ 1104, 1105, 1106 ] }
  ME-INS-1107: { state: passed, fingerprint: 1ae815305619, first: agreed, ids: [ 1107, 1108, 1109 ] }
  ME-INS-1110: { state: passed, fingerprint: ba746e74a6c5, first: agreed, ids: [ 1110, 1111, 1112 ] }
  ME-INS-1113: { state: passed, fingerprint: 0bc9f04b96b1, first: agreed, ids: [ 1113, 1114, 1115 ] }
  ME-INS-1116: { state: passed, fingerprint: 299e778594cf, first: agreed, ids: [ 1116 ] }
  ME-INS-1117: { state: passed, fingerprint: 2203d4fb6cd6, first: agreed, ids: [ 1117 ] }
  ME-INS-1118: { state: passed, fingerprint: 2979b8ecafa0, first: agreed, ids: [ 1118 ] }
  ME-INS-1119: { state: disputed, fingerprint: bcd0af756b97, first: agreed, ids: [], caught: each wrong choice carries a phrase that rules it out }
  ME-INS-1120: { state: passed, fingerprint: 1de984208a1d, first: agreed, ids: [ 1120 ] }
  ME-INS-1201: { state: passed, fingerprint: 965f67a7850c, first: agreed, ids: [ 1201, 1202, 1203 ] }
  ME-INS-1204: { state: passed, fingerprint: bfd5afbf278a, first: agreed, ids: [ 1204 ] }
  ME-INS-1205: { state: passed, fingerprint: 974368f50b62, first: agreed, ids: [ 1205 ], caught: "sixteen posts have no middle post, and the key is worded unlike the rest" }
  ME-INS-1206: { state: passed, fingerprint: cf743c616c79, first: agreed, ids: [ 1206 ] }
  ME-INS-1207: { state: passed, fingerprint: 5f32414298eb, first: agreed, ids: [ 1207 ] }
  ME-INS-1208: { state: passed, fingerprint: ada5047d36a6, first: agreed, ids: [ 1208 ] }
  ME-INS-1209: { state: passed, fingerprint: 2bd94793e863, first: agreed, ids: [ 1209 ] }
  ME-INS-1210: { state: passed, fingerprint: ed2df7183ae8, first: agreed, ids: [ 1210 ] }
  ME-INS-1301: { state: passed, fingerprint: eb8265bb6132, first: agreed, ids: [ 1301, 1302, 1303 ] }
  ME-INS-1304: { state: passed, fingerprint: 738b8b8d18dc, first: agreed, ids: [ 1304 ] }
  ME-INS-1306: { state: passed, fingerprint: 11af211d3603, first: agreed, ids: [ 1306 ] }
  ME-INS-1307: { state: passed, fingerprint: 625f6e3ada64, first: agreed, ids: [ 1307 ] }
  ME-INS-1308: { state: passed, fingerprint: 8f799af01194, first: agreed, ids: [ 1308 ] }
  ME-INS-1309: { state: passed, fingerprint: f5924dc3ebb1, first: agreed, ids: [ 1309 ] }
  ME-INS-1310: { state: passed, fingerprint: f4bd7ed833e7, first: agreed, ids: [ 1310 ] }
