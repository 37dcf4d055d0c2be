@font-face {
  font-family: "Squada One";
  src: url("/display/fonts/SquadaOne-Regular.ttf");
}
@font-face {
  font-family: Arimo;
  src: url("/display/fonts/Arimo-Regular.ttf");
}

body {
  display: grid;
  place-items: center;
  min-height: 100svh;
  margin: 0;
  background: #255586;
  color: #fbf1e5;
  font:
    16px / 1.4 Arimo,
    sans-serif;
  text-align: center;
}
main {
  padding: 16px;
}
h1,
a {
  font-family: "Squada One", sans-serif;
  font-weight: normal;
  text-transform: uppercase;
}
h1 {
  margin: 0;
  font-size: 56px;
}
a {
  display: block;
  margin: 32px 0 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fbf1e5;
  color: #255586;
  font-size: 22px;
  text-decoration: none;
}
