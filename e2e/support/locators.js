export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true })
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true })
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true })
}
