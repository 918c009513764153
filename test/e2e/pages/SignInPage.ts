import { PASSWORD } from "../../support/chain";
import { HomePage } from "./HomePage";
import { Screen } from "./Screen";

export class SignInPage extends Screen {
  async trySignIn(email, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap("Sign in");
  }

  async signIn(email, password = PASSWORD) {
    await this.trySignIn(email, password);
    return new HomePage(this.page).shown();
  }

  async trySignUp(email, password = PASSWORD) {
    await this.tap("New here? Create an account");
    await this.fill({
      "Your name": "Robin Owner",
      "Organisation name": "Robin's Grill",
      Email: email,
      Password: password,
    });
    await this.tap("Create account");
  }

  async signUp(email) {
    await this.trySignUp(email);
    return new HomePage(this.page).shown();
  }
}
