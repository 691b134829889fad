/* What the server paints of an invitation. It matches Welcome, which takes its place. */
#invitation {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  font:
    1rem/1.375 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  --sky: #f3d99b, #faf0d2 60%;
  color: #566259;
}
#invitation * {
  margin: 0;
}
#invitation .artwork {
  flex: 1 0 150px;
  background:
    var(--artwork) center / cover,
    linear-gradient(var(--sky));
}
#invitation .card {
  margin: 24px 24px 0;
  padding: 20px 16px 16px;
  border-radius: 18px;
  background: linear-gradient(135deg, #123524, #1b4a33);
  color: #b5cdbc;
}
#invitation .eyebrow {
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}
#invitation h1 {
  margin: 4px 40px 12px 0;
  font:
    1.375rem/1.75rem Fraunces-SemiBold,
    serif;
  color: #fbf8ee;
  overflow-wrap: anywhere;
}
#invitation .facts {
  display: flex;
  justify-content: space-between;
  align-items: center;
  font-size: 0.875rem;
}
#invitation b {
  font-size: 1rem;
  font-weight: 600;
  color: #dce95b;
}
/* As tall as the form that follows. */
#invitation .status {
  flex: 0 1 246px;
  padding-top: 12px;
  text-align: center;
}
@media (prefers-color-scheme: dark) {
  #invitation {
    --sky: #14263a, #6b5a4e 60%;
    color: #a3b3a8;
  }
}
