skill: Networks and data links
problems:
  - stem: >-
      A plant has an IPv4 address block with a /{p} prefix. It is split into {s}
      equal subnets. How many usable host addresses does each subnet have?
    cases:
      1501: { p: 24, s: 8 }
      1502: { p: 22, s: 16 }
      1503: { p: 23, s: 4 }
    close: true
    work:
      b: log2(s)
      h: 32 - p - b
      answer: 2 ^ h - 2
    explain: |
      Subnetting borrows host bits, and each subnet reserves one address for the network and one for broadcast.
      Bits borrowed = log~2~ {s} = {b}
      Host bits: h = 32 − {p} − {b} = {h}
      Hosts = 2^h^ − 2 = 2^{h}^ − 2 = {answer}
    wrong:
      2 ^ h: 'That counts the network and broadcast addresses as hosts.'
      2 ^ (32 - p) - 2: 'That is the number of hosts in the whole block before it is split.'
      2 ^ (32 - p): 'That is the number of addresses in the whole block.'

  - stem: >-
      A meter has the IPv4 address 192.168.10.{h} and the subnet mask
      255.255.255.{m}. What is the broadcast address of its subnet?
    cases:
      1504: { h: 77, m: 224 }
      1505: { h: 150, m: 192 }
      1506: { h: 37, m: 240 }
    close: true
    choice: '192.168.10.{answer}'
    work:
      B: 256 - m
      N: bitAnd(h, m)
      answer: N + B - 1
    explain: |
      The broadcast address is the last one in the subnet, with all its host bits at 1.
      Subnet size = 256 − {m} = {B}
      The subnet starts at the largest multiple of {B} not above {h}, which is {N}.
      Last octet = {N} + {B} − 1 = {answer}
    wrong:
      bitOr(h, 255): 'That would be the broadcast address with the mask 255.255.255.0.'
      N: 'That is the network address, with all the host bits at 0.'
      N + B: 'That is the network address of the next subnet.'

  - stem: >-
      A data file of {S} megabytes is sent over a link rated {R}. User data
      gets {u} of that rate, and the rest is protocol overhead. Taking a
      megabyte as 10^6^ bytes, how long does the transfer take?
    cases:
      1507: { S: 45, R: 10 Mbps, u: 85% }
      1508: { S: 12, R: 2 Mbps, u: 78% }
      1509: { S: 260, R: 100 Mbps, u: 92% }
    work:
      B: 8 * S
      Ru: u * R | Mbps
      answer: B * 10 ^ 6 / Ru | s | 1dp
    explain: |
      File sizes are in bytes but link rates are in bits, and overhead lowers the useful rate.
      Size = 8 × {S} = {B} megabits
      Useful rate = {u} × {R} = {Ru}
      t = size / rate = {B} megabits / {Ru} = {answer}
    wrong:
      S * 10 ^ 6 / Ru: 'That divides bytes by a rate in bits per second.'
      B * 10 ^ 6 / R: 'That gives the data the whole link rate, with no overhead.'
      B * 10 ^ 6 * u / R: 'That multiplies the time by {u} instead of dividing by it.'

  - id: 1510
    stem: >-
      A control network and an office network use different IP subnets. Which
      device forwards traffic between them, and by what address does it choose
      the path?
    answer: 'A router, by destination IP address'
    explain: |
      MAC addresses deliver frames within one local network, at layer 2 of the OSI model.
      Crossing to another subnet is a layer 3 task, done by looking up the IP address in a routing table.
    wrong:
      'A router, by destination MAC address': 'The arriving frame bears the MAC address of the router itself, which says nothing of the path.'
      'A bridge, by destination MAC address': 'That joins segments of one subnet.'
      'A bridge, by destination IP address': 'A bridge works at layer 2 and does not read IP addresses.'

  - id: 1511
    stem: >-
      A device streams live measurements in which a late sample is useless. Why
      is UDP often chosen over TCP for this?
    answer: 'It does not hold up new data to resend lost data'
    explain: |
      TCP delivers every byte in order, so one lost segment delays all that follow until it is sent again.
      UDP hands over each datagram as it arrives, which trades reliability for low delay.
    wrong:
      'It resends lost data sooner than TCP does': 'UDP has no acknowledgments and resends nothing.'
      'It makes sure that samples arrive in order': 'Ordering is a service of TCP, and UDP datagrams may arrive out of order.'
      'It reserves bandwidth along the whole route': 'Neither protocol reserves capacity in the network.'

  - id: 1512
    stem: >-
      A workstation can reach a server on another subnet by typing its IP
      address, but not by typing its host name. Which setting on the workstation
      is most likely wrong?
    answer: 'The DNS server address'
    explain: |
      Reaching the server by number shows that the network path to it works.
      The one extra step in using a name is looking up its IP address, which the Domain Name System does.
    wrong:
      'The default gateway address': 'A wrong gateway would block the other subnet by number as well.'
      'The subnet mask': 'A mask acts on IP addresses, and the IP address of the server already works.'
      'The Ethernet link speed': 'A link fault would affect all traffic, by name or by number.'

  - id: 1513
    stem: >-
      A data link must cross a high-voltage switchyard between two buildings
      whose ground potentials can differ greatly during a fault. Which medium
      avoids both induced noise and transferred potential?
    answer: 'All-dielectric optical fiber'
    explain: |
      Glass carries the signal as light, so magnetic fields induce nothing in it.
      With no metal in the cable, there is also no conducting path between the two grounds.
    wrong:
      'Foil-shielded twisted pair': 'The shield cuts noise, but the copper still carries one ground potential to the other building.'
      'Double-shielded coaxial cable': 'Its shield joins the two grounds and can carry fault current.'
      'Twisted pair in PVC conduit': 'The conduit neither blocks magnetic fields nor breaks the metallic path.'

  - id: 1514
    stem: >-
      Power meters spread over 600 m of a noisy plant are linked by RS-485
      rather than RS-232. What gives RS-485 its better noise immunity?
    answer: 'It uses balanced, differential signaling'
    explain: |
      Noise couples almost equally into both wires of a twisted pair, so a differential receiver cancels it.
      RS-232 measures one wire against ground, so noise and ground shifts add directly to its signal.
    wrong:
      'It uses a much larger voltage swing on the line': 'Its swing is a few volts, generally smaller than that of RS-232.'
      'It adds error-correcting bits to each character': 'RS-485 defines electrical levels and no coding of the data.'
      'It signals with a loop current of 4 to 20 mA': 'That is the analog instrument loop. RS-485 signals by voltage.'

  - id: 1515
    stem: >-
      A link uses even parity. The word 10110010, which includes its parity bit,
      is sent. Which of these corrupted words would the receiver accept as good?
    answer: '10000010'
    explain: |
      The receiver checks only that the number of 1s is even.
      Here two bits have flipped and two 1s remain, so the check passes.
      Parity misses any even number of errors, which is why longer messages use a CRC.
    wrong:
      '10110011': 'One bit has flipped, leaving five 1s, so the error is caught.'
      '10100010': 'One bit has flipped, leaving three 1s, so the error is caught.'
      '01010010': 'Three bits have flipped, leaving three 1s, so the error is caught.'

  - id: 1516
    stem: >-
      A manufacturer digitally signs its relay firmware using public-key
      cryptography. Which key does a relay use to check the signature before
      installing an update?
    answer: 'The public key of the manufacturer'
    explain: |
      A signature is made with the private key of the signer and checked with the matching public key.
      Anyone can therefore verify that the firmware is genuine and unaltered, but no one else can sign it.
    wrong:
      'The private key of the manufacturer': 'That key makes the signature and must stay with the manufacturer.'
      'The public key of the relay itself': 'Others would use that to encrypt a message for the relay.'
      'The private key of the relay itself': 'That signs or decrypts the messages of the relay, and proves nothing about the manufacturer.'
