:root {
  color-scheme: light dark;
  --page: #ffffff;
  --text: #1b1b1b;
  --link: #2158f0;
  --panel: #f5f5f5;
  --line: #dadce0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #212121;
    --text: #ffffff;
    --link: #6ea3ff;
    --panel: #181818;
    --line: #484848;
  }
}
body {
  max-width: 46rem;
  margin: 0 auto;
  padding: 0 1rem 3rem;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
nav {
  display: flex;
  justify-content: space-between;
  border-bottom: 1px solid var(--line);
}
nav a {
  padding: 0.75rem 0;
  font-weight: 600;
  text-decoration: none;
}
h1,
h2,
h3 {
  margin: 1.5em 0 0.5em;
  line-height: 1.25;
}
h1 {
  margin-top: 0.75em;
}
a {
  color: var(--link);
}
img {
  max-width: 100%;
  border-radius: 13px;
}
ul,
ol {
  padding-left: 1.5rem;
}
li + li {
  margin-top: 0.4rem;
}
code {
  font-size: 0.9em;
}
pre {
  padding: 0.75rem;
  border-radius: 8px;
  background: var(--panel);
}
pre,
table {
  display: block;
  overflow-x: auto;
}
table {
  border-collapse: collapse;
  font-size: 0.9rem;
}
th,
td {
  padding: 0.6rem 0.75rem 0.6rem 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}
[data-page='index.html'] ul {
  padding: 0;
  list-style: none;
}
[data-page='index.html'] li {
  margin: 0;
  border-bottom: 1px solid var(--line);
}
[data-page='index.html'] li a {
  display: block;
  padding: 0.7rem 0;
  text-decoration: none;
}
