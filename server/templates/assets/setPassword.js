const passwordInput = document.querySelector('#password');
const visibilityButton = document.querySelector('#visibility');
const submitButton = document.querySelector('#save');

visibilityButton.hidden = false;
visibilityButton.addEventListener('click', () => {
  const isMasked = passwordInput.type === 'password';
  passwordInput.type = isMasked ? 'text' : 'password';
  visibilityButton.textContent = isMasked ? 'Hide' : 'Show';
});

// A second submission would replace the confirmation with the page for a used link.
passwordInput.form.addEventListener('submit', () => {
  submitButton.disabled = true;
});
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
