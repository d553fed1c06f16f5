@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: DejaVuSansCondensed;
  src: url('../assets/fonts/DejaVuSansCondensed.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: gainsboro;
}

#phone {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: hidden;
  contain: strict;
  user-select: none;
}
#phone * {
  scrollbar-width: none;
}

/* A wide window with a mouse gets a phone-sized frame. A tablet gets the whole screen. */
@media (min-width: 500px) and (not (pointer: coarse)) {
  #phone {
    width: 360px;
    height: min(740px, 100dvh - 48px);
    border: 10px solid black;
    border-radius: 32px;
  }
}

body:not(.launched) #phone {
  background: midnightblue url('../assets/logo.svg') center / 96px no-repeat;
}
