skill: Programming concepts
problems:
  - id: 801
    stem: >-
      Every source file of a C program compiles without error. The build then
      fails because a function is declared and called, but its body is in no
      file or library. Which tool reports this?
    answer: 'The linker'
    explain: |
      Each file is compiled alone, and a declaration is enough for the compiler to accept a call.
      Linking joins the object files and libraries, and must find an address for every name that they use.
    wrong:
      'The preprocessor': 'It expands macros and included files as text, before compiling starts.'
      'The assembler': 'It leaves outside names unresolved in the object file for a later step.'
      'The debugger': 'It examines a program that has already been built.'

  - id: 802
    stem: >-
      A long numerical loop usually runs faster as a compiled program than under
      a pure interpreter. Why?
    answer: 'It is translated once, before it runs'
    explain: |
      A compiler turns the whole program into machine code ahead of time.
      An interpreter works out the meaning of a statement each time it meets it, so a loop pays that cost on every pass.
    wrong:
      'It is translated line by line as the program runs': 'That is what an interpreter does, and it is the source of the delay.'
      'Its source text is run directly by the processor': 'A processor executes machine code, not source text.'
      'It makes the processor use a faster clock': 'The clock is the same. The compiled loop needs fewer instructions.'

  - id: 803
    stem: >-
      A program meant to average two readings uses the statement
      avg = a + b / 2. It runs to the end, but prints 340 for readings of 220
      and 240. What kind of error is this?
    answer: 'A logic error'
    explain: |
      The statement is legal and runs, but it does not say what was meant: division is done before addition.
      The translator cannot know that (a + b) / 2 was intended, so such faults are found by testing with known answers.
    wrong:
      'A syntax error': 'That breaks the grammar of the language, and the statement would not run at all.'
      'A type error': 'That applies an operation to the wrong kind of data, but both readings are numbers.'
      'An overflow error': 'Nothing exceeded its range, since 220 + 120 is exactly 340.'

  - id: 804
    stem: |
      This procedure takes x by value and y by reference. Its body is:
      x ← x + 4
      y ← y + x
      A program sets a to 3 and b to 5, then passes a as x and b as y. What are a and b after the call?
    answer: 'a = 3 and b = 12'
    explain: |
      A value parameter is a private copy, so x becomes 7 while a is untouched.
      A reference parameter is another name for the variable of the caller, so b becomes 5 + 7.
    wrong:
      'a = 7 and b = 12': 'That passes both parameters by reference.'
      'a = 3 and b = 5': 'That passes both parameters by value.'
      'a = 7 and b = 5': 'That lets the value parameter change its argument, and not the reference parameter.'

  - id: 805
    stem: >-
      In C, a while loop and a do-while loop have the same body and the same
      condition. The condition is false from the start and stays false. How many
      times does each body run?
    answer: 'while: 0 times; do-while: once'
    explain: |
      A while loop tests before each pass, and a do-while loop tests after each pass.
      That is why do-while suits a prompt that must appear at least once and repeat until the entry is valid.
    wrong:
      'while: once; do-while: 0 times': 'That swaps them: it is the while loop that tests first.'
      'while: 0 times; do-while: 0 times': 'A do-while loop does not reach its test until the body has run.'
      'while: once; do-while: once': 'A while loop skips its body if the first test fails.'

  - id: 806
    stem: >-
      A C function must count how many times it has been called. No other
      function may be able to refer to the counter by name. How should the
      counter be declared?
    answer: 'As a static variable inside the function'
    explain: |
      Scope decides where a name can be used, and lifetime decides how long its value lasts.
      A static local has the scope of its function but lasts for the whole run, and is initialized just once.
    wrong:
      'As an automatic local variable': 'It is created afresh at each call, so the count would be lost.'
      'As a global variable in the same file': 'It keeps its value, but other functions can refer to it.'
      'As a value parameter of the function': 'It is a copy that is discarded when the function returns.'

  - id: 807
    stem: |
      In this C fragment, mode is an int that holds 2 beforehand.
      if (mode = 5) trip();
      What happens?
    answer: 'trip() is called and mode becomes 5'
    explain: |
      In C a single equals sign assigns, and a double one compares.
      The assignment has the value 5, and any nonzero value counts as true.
    wrong:
      'trip() is skipped and mode stays 2': 'That would be the result of the comparison mode == 5.'
      'trip() is skipped and mode becomes 5': 'The condition takes the value assigned, and 5 counts as true.'
      'trip() is called and mode stays 2': 'An assignment inside a condition still changes the variable.'

  - id: 808
    stem: |
      What is wrong with this C fragment?
      int v[12], k;
      for (k = 0; k <= 12; k++) v[k] = 0;
    answer: 'It writes past the end of the array'
    explain: |
      An array of 12 elements has the indexes 0 to 11, so the test should be k < 12.
      C does not check array bounds, so writing v[12] may corrupt other data or crash the program.
    wrong:
      'It skips the first element of the array': 'C arrays start at index 0, which is where the loop starts.'
      'It stops one element short of the end': 'The last element is v[11], and the loop does reach it.'
      'It raises k before the first element is set': 'The step k++ runs after each pass, so the first pass uses k = 0.'

  - id: 809
    stem: >-
      A class Relay keeps its pickup setting private. Other code can change the
      setting only through a method that rejects values out of range. Which
      object-oriented principle does this apply?
    answer: 'Encapsulation'
    explain: |
      The object hides its data and offers methods as the way to reach it.
      The range rule then lives in one place, and no outside code can leave the object in an invalid state.
    wrong:
      'Inheritance': 'That derives a new class from an existing one.'
      'Polymorphism': 'That lets objects of different classes answer the same call in their own ways.'
      'Overloading': 'That gives one name to several methods with different parameters.'
