skill: Lockout and safe isolation
problems:
  - id: 801
    stem: >-
      You will replace a pump motor. You have told the operators and found its disconnect
      switch. In which order do you make it safe?
    answer: 'Stop the motor, open the switch, lock it, test for voltage'
    explain: |
      Stop the load first, so that the switch does not have to break its current. Then isolate, and put on your lock and tag.
      The voltage test comes last, because it must prove the state in which you will really work.
    wrong:
      'Stop the motor, test for voltage, open the switch, lock it': 'A test made before isolation cannot show that the switch really opened.'
      'Open the switch, stop the motor, test for voltage, lock it': 'That breaks the load with the switch, and it could be closed again after your test.'
      'Test for voltage, stop the motor, open the switch, lock it': 'That never proves that the circuit is dead after it is isolated.'

  - id: 802
    stem: >-
      You check your voltage tester on a known live outlet, and it works. You then test every
      wire of a locked-out circuit and read zero. What must you do before touching the wires?
    answer: 'Check the tester on the live outlet again'
    explain: |
      A broken tester also reads zero, and it can fail between one test and the next.
      The live, dead, live method proves that it worked both before and after the test that your life depends on.
    wrong:
      'Repeat the test on the resistance range': 'An ohmmeter does not test for voltage, and it is unsafe on a live circuit.'
      'Brush the wires with the back of your hand': 'The body is never a tester. A live wire can kill at one touch.'
      'Short the wires together with a screwdriver': 'If they are live, that makes an arc flash in your face.'

  - id: 803
    stem: >-
      A three-phase, four-wire feeder has been switched off and locked out. Which voltage
      tests are needed to prove that it is dead?
    answer: 'Between every pair of wires, and from each wire to ground'
    explain: |
      One pole of a switch can stick closed, and a neutral can be live from another circuit.
      Two wires at the same voltage read zero between them. So test every pair, and test each wire, including the neutral, to ground.
    wrong:
      'Between each phase wire and each of the other two phase wires': 'One stuck pole can make all three live through the load, with zero between them.'
      'From each of the three phase wires to the neutral wire': 'If the neutral is open or live, these can read zero on live wires.'
      'From any one phase wire to ground, and from neutral to ground': 'Another pole of the switch may have stuck closed.'

  - id: 804
    stem: >-
      To change the motor leads of a conveyor, a helper presses the emergency stop button and
      padlocks it. The contactor drops out. Why is this NOT a safe lockout?
    answer: 'A fault could still close the contactor and feed the motor'
    explain: |
      A stop button acts on the control circuit. The power wires stay live up to the contactor.
      Open and lock the disconnect in the power circuit, and then test for voltage.
    wrong:
      'The button resets itself after a set time has passed': 'An emergency stop stays latched. Its weakness is that it does not isolate.'
      'The start button must be padlocked at the same time': 'Locking more buttons still leaves the power circuit connected.'
      'The overload relay must be tripped by hand as well': 'That opens one more control contact. It does not isolate the power.'

  - id: 805
    stem: >-
      Two electricians and a mechanic will work on one machine. It has one disconnect switch.
      They will finish at different times. How should the switch be locked?
    answer: 'With three locks, each worker keeping his own key'
    explain: |
      Each person in danger must control the isolation himself.
      With a hasp that takes several locks, the switch cannot be closed until the last worker has removed his own.
    wrong:
      'With one lock, each worker keeping a copy of the key': 'Any one of them could unlock it while the others are still working.'
      'With three locks, the operator keeping all the keys': 'A lock protects a worker only while he alone holds its key.'
      'With one lock, the first to arrive keeping the key': 'He may finish first and unlock it while the others are inside.'

  - id: 806
    stem: >-
      A machine is needed, but its switch still has the personal lock of an electrician. He
      seems to have gone home, and he does not answer calls. Under a proper written lockout
      procedure, who may have the lock removed, and when?
    answer: 'The supervisor, after confirming that he has left and the machine is safe'
    explain: |
      A lock is normally removed by its owner and nobody else. He might still be inside the machine.
      If he cannot return, the supervisor follows the written procedure: confirm that he is off the site, try to reach him, and check the machine. He must be told before he works again.
    wrong:
      'Any electrician, after confirming that he has left and the machine is safe': 'The checks are right, but a co-worker has no authority to remove the lock.'
      'The supervisor, after calling out a warning at the machine and getting no reply': 'A man inside the machine may not hear, and the repair may be unfinished.'
      'Any electrician, after waiting until the next shift has started work': 'A lock does not expire with the shift, and a co-worker may not remove it.'

  - id: 807
    stem: >-
      Your shift ends with a locked-out machine half rewired. Another electrician has arrived
      to continue, and will make his own voltage test. How do you hand over the lockout?
    answer: 'He adds his lock, then you remove yours'
    explain: |
      The switch must not be free at any moment while the machine is unsafe.
      The incoming worker locks on before the outgoing worker locks off. Each lock then still names the person it protects.
    wrong:
      'You remove your lock, then he adds his': 'That leaves a gap in which the switch could be closed.'
      'You leave your lock on and give him its key': 'The lock would name you, while the person in danger is someone else.'
      'You leave your lock on and he adds his tag': 'He would have no lock of his own, and you could remove yours at any time.'

  - id: 808
    stem: >-
      The supply to a hydraulic press is locked out and tested dead. You must replace a limit
      switch under its raised ram. What else must be done first?
    answer: 'Block the ram and release the oil pressure'
    explain: |
      Lockout covers every kind of energy, not just electricity.
      Raised parts, springs and trapped pressure can move a machine with the power off. Block or release them before you reach in.
    wrong:
      'Ground the frame and short the motor leads': 'That does nothing to stop the ram from falling.'
      'Latch the emergency stop and tag the button': 'A stop button cannot hold up a ram that sinks under its own weight.'
      'Close the oil valve so that pressure holds the ram': 'A leaking seal or a burst hose would let the ram fall.'

  - id: 809
    stem: >-
      You will rewire a lighting circuit in a busy office. Its breaker is in a hallway panel,
      and the handle has no hole for a padlock. Before you test for voltage, how should you
      secure the breaker?
    answer: 'With a clamp-on lockout device, your padlock and a tag'
    explain: |
      A tag or tape warns people, but it does not stop a hand.
      A breaker lockout device grips the handle and takes a padlock. The tag then tells others who locked it and why.
    wrong:
      'With strong tape over the handle and a signed danger tag': 'Anyone who wants the lights back can peel off tape.'
      'With the panel door closed and a warning sign on it': 'A closed door with no lock stops nobody.'
      'With a notice to all the staff and a note in the logbook': 'Someone will miss the notice, and nothing holds the handle.'

  - id: 810
    stem: >-
      You have finished a repair inside a locked-out mixer. Your tools are out, and the
      guards are back on. What comes next, before you take off your lock?
    answer: 'See that everyone is clear, and warn them'
    explain: |
      Restoring power is as risky as removing it, because others have come to treat the machine as dead.
      Check that people are clear and that the controls are off. Tell those affected, then unlock and close the switch.
    wrong:
      'Set the control switch to run, ready for a test': 'The mixer would start the moment that power returns.'
      'Remove the locks left on by other workers': 'Each lock is removed by its owner, who may still be at work.'
      'Clamp grounding jumpers on the motor leads': 'Closing the switch onto grounds would cause a short circuit.'
