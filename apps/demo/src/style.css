@font-face {
  font-family: Poppins;
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}

body {
  margin: 0;
  background: #171b29;
  color: #fbfbfb;
  font:
    15px/1.5 Poppins,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  align-items: center;
  min-height: 100vh;
}
section {
  width: 300px;
}
h1 {
  margin: 0;
  font-size: 24px;
}
figure {
  margin: 0;
}
figcaption {
  margin-bottom: 8px;
  text-align: center;
  color: #b4b8c5;
}
iframe {
  display: block;
  width: 360px;
  height: clamp(568px, 100vh - 80px, 760px);
  border: 6px solid #404d7a;
  border-radius: 28px;
  background: #202537;
}
fieldset {
  display: grid;
  gap: 12px;
  margin: 24px 0 0;
  padding: 0;
  border: 0;
}
fieldset:disabled {
  opacity: 0.5;
}
button {
  min-height: 48px;
  border: 1px solid #a9abff;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button.primary {
  border: 0;
  background: linear-gradient(90deg, #5f62e8, #7c40e8);
  font-weight: 600;
}
label {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  font-size: 14px;
  cursor: pointer;
}
input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: #7c40e8;
}
a {
  color: #a9abff;
}
#problem {
  color: #ff9d78;
}
.aside {
  color: #b4b8c5;
  font-size: 13px;
}
