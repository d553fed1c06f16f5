# The exams, their board papers and their topics, in the order shown.
# Raise the version whenever a released question is retired.
version: 1
exams:
  - id: EE
    name: Electrical Engineering
    papers:
      - id: math
        name: Mathematics
        weight: 25
        topics:
          EE-ALG: Algebra and Complex Numbers
          EE-TRG: Trigonometry and Mensuration
          EE-GEO: Analytic Geometry
          EE-PRB: Probability and Statistics
          EE-DIF: Differential Calculus
          EE-INT: Integral Calculus
          EE-EDA: Engineering Data Analysis
          EE-ODE: Differential Equations
          EE-NUM: Numerical Methods and Advanced Mathematics
      - id: esas
        name: Engineering Sciences and Allied Subjects
        weight: 30
        topics:
          EE-CHM: Chemistry
          EE-PHY: Physics and Mechanics
          EE-CMP: Computers, Logic and Microprocessors
          EE-MAT: Materials and Environmental Science
          EE-FLU: Fluid Mechanics
          EE-STR: Strength of Materials
          EE-THM: Thermodynamics
          EE-LAW: Laws, Contracts and Ethics
          EE-COD: Codes, Standards and Safety
          EE-ECO: Engineering Economics
          EE-MGT: Project Management and Technopreneurship
      - id: professional
        name: Professional Subjects
        weight: 45
        topics:
          EE-EMG: Electromagnetics
          EE-CIR: DC Circuits and Transients
          EE-ACC: AC and Three-Phase Circuits
          EE-ELX: Electronics and Communications
          EE-TRF: Transformers, Apparatus and Power Electronics
          EE-DCM: DC Machines
          EE-ACM: AC Machines
          EE-INS: Instrumentation, Control and Research Methods
          EE-DES: Electrical System and Illumination Design
          EE-PLT: Power Plants, Substations and Distribution
          EE-TLN: Transmission Lines and Load Flow
          EE-FLT: Faults, Protection and Stability
  - id: ME
    name: Master Electrician
    papers:
      - id: technical
        name: Technical Subjects
        weight: 50
        topics:
          ME-BAS: Basic Electricity and DC Circuits
          ME-ACC: AC Circuits
          ME-MAC: Motors and Generators
          ME-TRF: Transformers and Distribution
          ME-CTL: Motor Control and Protective Devices
          ME-INS: Instruments, Tools and Maintenance
          ME-CMP: Components, Batteries and Lighting
          ME-LAW: Law, Ethics and Safety
      - id: code
        name: Philippine Electrical Code
        weight: 50
        topics:
          ME-GEN: General Requirements, Plans and Symbols
          ME-BRC: Branch Circuits, Feeders and Services
          ME-GND: Overcurrent Protection and Grounding
          ME-WIR: Conductors and Wiring Methods
          ME-EQP: Equipment and Special Installations
