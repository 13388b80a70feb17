@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, a covered screen has no size, so its lists find that every row fits and mount them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
