# Philippine Electrical Code 2017 tables that calculations look values up in.
# The Code itself was not available. Each table comes from public transcriptions
# that cite its printed pages:
#   HEDA  github.com/pitzzahh/heda
#   CALC  github.com/renzomendoza-dev/engineering-calc
#   BAN   a public source file of the BANAAG engine
# A row is its key, then one cell a column. '-' is not listed.

# At 30 °C with up to three loaded conductors, by insulation rating in °C.
copperAmpacity:
  source: PEC 2017, Table 3.10.2.6(B)(16) (HEDA, CALC)
  keyUnit: mm²
  unit: A
  columns: [60, 75, 90]
  rows:
    - [2.0, 15, 20, 25]
    - [3.5, 20, 25, 30]
    - [5.5, 30, 35, 40]
    - [8.0, 40, 50, 55]
    - [14, 55, 65, 75]
    - [22, 70, 85, 95]
    - [30, 85, 100, 115]
    - [38, 100, 115, 130]
    - [50, 115, 140, 150]
    - [60, 130, 155, 170]
    - [80, 155, 190, 205]
    - [100, 185, 220, 240]
    - [125, 210, 255, 285]
    - [150, 240, 285, 320]
    - [175, 260, 305, 345]
    - [200, 275, 325, 360]
    - [250, 315, 375, 425]
    - [325, 370, 435, 490]
    - [375, 395, 470, 530]
    - [400, 400, 480, 535]
    - [500, 445, 530, 595]

insulatedWireArea:
  source: PEC 2017, Table 10.1.1.5 (HEDA, CALC)
  keyUnit: mm²
  unit: mm²
  columns: [THHN, TW]
  rows:
    - [2.0, 6.2, 9.1]
    - [3.5, 8.6, 11.9]
    - [5.5, 13.9, 15.9]
    - [8.0, 23.8, 28.3]
    - [14, 33.2, 46.6]
    - [22, 52.8, 62.2]
    - [30, 75.4, 86.6]
    - [38, 100.3, 122.7]
    - [50, 118.8, 143.1]
    - [60, 143.1, 169.7]
    - [80, 172, 201.1]
    - [100, 208.7, 240.5]
    - [125, 254.5, 295.6]
    - [150, 298.6, 339.8]
    - [175, '-', '-']
    - [200, 376.7, 426.4]
    - [250, 456.2, 510.7]
    - [325, 559.9, 629]
    - [375, 678.9, '-']
    - [400, '-', 749.9]
    - [500, 870.9, 951.2]

# The key is the top of each band; the first band starts at 21 °C.
ambientCorrection:
  source: PEC 2017, Article 3.10 (HEDA, CALC)
  keyUnit: °C
  columns: [60, 75, 90]
  rows:
    - [25, 1.08, 1.05, 1.04]
    - [30, 1.00, 1.00, 1.00]
    - [35, 0.91, 0.94, 0.96]
    - [40, 0.82, 0.88, 0.91]
    - [45, 0.71, 0.82, 0.87]
    - [50, 0.58, 0.75, 0.82]
    - [55, 0.41, 0.67, 0.76]
    - [60, '-', 0.58, 0.71]

# The key is the most current-carrying conductors; the last row has no limit.
bundlingAdjustment:
  source: PEC 2017, Article 3.10 (CALC, BAN)
  rows:
    - [3, 1.00]
    - [6, 0.80]
    - [9, 0.70]
    - [20, 0.50]
    - [30, 0.45]
    - [40, 0.40]
    - [9999, 0.35]

racewayAreaAt40Percent:
  source: PEC 2017, Table 10.1.1.4 (CALC; PVC also HEDA, BAN)
  keyUnit: mm
  unit: mm²
  columns: [PVC40, PVC80, EMT, IMC, RMC]
  rows:
    - [15, 74, 56, 78, 89, 81]
    - [20, 131, 105, 137, 151, 141]
    - [25, 214, 178, 222, 248, 229]
    - [32, 374, 320, 387, 425, 394]
    - [40, 513, 442, 526, 573, 533]
    - [50, 849, 742, 866, 937, 879]
    - [65, 1212, 1064, 1513, 1323, 1255]
    - [80, 1877, 1660, 2280, 2046, 1936]

motorFullLoadCurrent:
  source: PEC 2017, Tables 4.30.14.2 and 4.30.14.4 (HEDA, CALC; 115 V and 460 V from CALC alone)
  keyUnit: hp
  unit: A
  columns: [1ph115, 1ph230, 3ph230, 3ph400, 3ph460, sync230]
  rows:
    - [1/6, 4.4, 2.2, '-', '-', '-', '-']
    - [1/4, 5.8, 2.9, '-', '-', '-', '-']
    - [1/3, 7.2, 3.6, '-', '-', '-', '-']
    - [1/2, 9.8, 4.9, 2.2, 1.3, 1.1, '-']
    - [3/4, 13.8, 6.9, 3.2, 1.8, 1.6, '-']
    - [1, 16, 8, 4.2, 2.3, 2.1, '-']
    - [1.5, 20, 10, 6, 3.3, 3, '-']
    - [2, 24, 12, 6.8, 4.3, 3.4, '-']
    - [3, 34, 17, 9.6, 6.1, 4.8, '-']
    - [5, 56, 28, 15.2, 9.7, 7.6, '-']
    - [7.5, 80, 40, 22, 14, 11, '-']
    - [10, 100, 50, 28, 18, 14, '-']
    - [15, '-', '-', 42, 27, 21, '-']
    - [20, '-', '-', 54, 34, 27, '-']
    - [25, '-', '-', 68, 44, 34, 53]
    - [30, '-', '-', 80, 51, 40, 63]
    - [40, '-', '-', 104, 66, 52, 83]
    - [50, '-', '-', 130, 83, 65, 104]
    - [60, '-', '-', 154, 103, 77, 123]
    - [75, '-', '-', 192, 128, 96, 155]
    - [100, '-', '-', 248, 165, 124, 202]
    - [125, '-', '-', 312, 208, 156, 253]
    - [150, '-', '-', 360, 240, 180, 302]
    - [200, '-', '-', 480, 320, 240, 400]

generalLightingLoad:
  source: PEC 2017, Table 2.20.2.3 (HEDA, CALC)
  unit: VA/m²
  rows:
    - [bank, 28]
    - [office, 28]
    - [dwelling, 24]
    - [school, 24]
    - [store, 24]
    - [beauty shop, 24]
    - [club, 16]
    - [courtroom, 16]
    - [hospital, 16]
    - [hotel, 16]
    - [industrial loft, 16]
    - [restaurant, 16]
    - [lodge room, 12]
    - [armory, 8]
    - [auditorium, 8]
    - [church, 8]
    - [assembly hall, 8]
    - [garage, 4]
    - [corridor, 4]
    - [warehouse, 2]

# Copper, by the largest device rating. Sources disagree above 400 A.
equipmentGround:
  source: PEC 2017, Table 2.50.6.13 (HEDA, BAN)
  keyUnit: A
  unit: mm²
  rows:
    - [15, 2.0]
    - [20, 3.5]
    - [60, 5.5]
    - [100, 8.0]
    - [200, 14]
    - [300, 22]
    - [400, 30]

# Copper, by the largest service conductor; the last row has no limit.
electrodeConductor:
  source: PEC 2017, Table 2.50.3.17 (HEDA, BAN)
  keyUnit: mm²
  unit: mm²
  rows:
    - [30, 8.0]
    - [50, 14]
    - [80, 22]
    - [175, 30]
    - [325, 50]
    - [500, 60]
    - [9999, 80]

# By the number of household ranges of up to 12 kW.
rangeDemand:
  source: PEC 2017, Article 2.20 (HEDA)
  unit: kW
  rows:
    - [1, 8]
    - [2, 11]
    - [3, 14]
    - [4, 17]
    - [5, 20]
    - [6, 21]
    - [7, 22]
    - [8, 23]
    - [9, 24]
    - [10, 25]

# By the largest number of household dryers.
dryerDemand:
  source: PEC 2017, Article 2.20 (HEDA)
  unit: '%'
  rows:
    - [4, 100]
    - [5, 85]
    - [6, 75]
    - [7, 65]
    - [8, 60]
    - [9, 55]
    - [10, 50]

# The rating of fuse or breaker for a current up to the key.
standardRatings:
  source: PEC 2017, Table 2.40.1.6(A) (HEDA, CALC)
  keyUnit: A
  unit: A
  rows:
    - [15, 15]
    - [20, 20]
    - [25, 25]
    - [30, 30]
    - [35, 35]
    - [40, 40]
    - [45, 45]
    - [50, 50]
    - [60, 60]
    - [70, 70]
    - [80, 80]
    - [90, 90]
    - [100, 100]
    - [110, 110]
    - [125, 125]
    - [150, 150]
    - [175, 175]
    - [200, 200]
    - [225, 225]
    - [250, 250]
    - [300, 300]
    - [350, 350]
    - [400, 400]
    - [450, 450]
    - [500, 500]
    - [600, 600]
    - [700, 700]
    - [800, 800]
    - [1000, 1000]
    - [1200, 1200]
    - [1600, 1600]
    - [2000, 2000]
    - [2500, 2500]
    - [3000, 3000]
    - [4000, 4000]
    - [5000, 5000]
    - [6000, 6000]
